import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { useCompactLayout } from './useCompactLayout';

/** A figure with its caption. It goes in a StatRow. */
export function StatTile({ value, label, color = 'text' }) {
  const styles = useStyles(createStyles);
  const { isNarrow } = useCompactLayout();

  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant={isNarrow ? 'rowTitle' : 'heading'} color={color}>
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
