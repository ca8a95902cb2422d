import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';

/** A figure with its caption. It goes in a StatRow. */
export function StatTile({ value, label, color = 'text' }) {
  const styles = useStyles(createStyles);

  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {label}
      </AppText>
    </Card>
  );
}

function createStyles({ spacing }) {
  return { tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', gap: 2, padding: spacing.md } };
}
