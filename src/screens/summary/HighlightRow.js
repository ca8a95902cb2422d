import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { useStyles } from '../../theme/ThemeContext';
import { JumpCelebration } from './JumpCelebration';

export function HighlightRow({ title, lines, icon, tone, isCelebrated = false }) {
  const styles = useStyles(createStyles);
  const badge = <IconBadge icon={icon} tone={tone} />;

  return (
    <View accessible style={styles.row}>
      {isCelebrated ? <JumpCelebration>{badge}</JumpCelebration> : badge}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {lines.map((line) => (
          <AppText key={line} variant="detail" color="textSubtle">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
  };
}
