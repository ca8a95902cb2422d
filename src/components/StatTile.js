import { useWindowDimensions } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';

/** Below this window width the figure is smaller, so that three tiles fit in a row. */
const FULL_SIZE_MIN_WIDTH = 360;

/** A figure with its caption. It goes in a StatRow. */
export function StatTile({ value, label, color = 'text' }) {
  const styles = useStyles(createStyles);
  const isFullSize = useWindowDimensions().width >= FULL_SIZE_MIN_WIDTH;

  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant={isFullSize ? 'heading' : 'rowTitle'} color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {label}
      </AppText>
    </Card>
  );
}

function createStyles({ spacing }) {
  return { tile: { flexGrow: 1, minWidth: '26%', maxWidth: '100%', gap: 2, padding: spacing.md } };
}
