import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useStyles } from '../../theme/ThemeContext';

/** A rule: the first of `points` states it, `children` illustrate it, the other points refine it. */
export function RuleCard({ icon, tone, title, points, children }) {
  const styles = useStyles(createStyles);
  const [mainPoint, ...otherPoints] = points;

  return (
    <Card>
      <View style={styles.heading}>
        <IconBadge icon={icon} tone={tone} size={36} />
        <AppText variant="rowTitle" role="heading" style={styles.text}>
          {title}
        </AppText>
      </View>
      <AppText>{mainPoint}</AppText>
      {children}
      {otherPoints.map((point) => (
        <View key={point} style={styles.point}>
          <View style={styles.bullet} />
          <AppText variant="detail" color="textSubtle" style={styles.text}>
            {point}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    point: { flexDirection: 'row', gap: spacing.sm },
    bullet: {
      width: 5,
      height: 5,
      marginTop: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.outlineStrong,
    },
  };
}
