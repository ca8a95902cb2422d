import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormat } from '../../i18n/useFormat';
import { useStyles, useTheme } from '../../theme/ThemeContext';

/** Last time's rows over the rows that a rule plans from them, which `label` names. */
export function RuleExample({ example, exercise, tone, label }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View accessible style={styles.example}>
      <View style={styles.row}>
        <AppText variant="detail" color="textSubtle">
          {t('rules.sheet.lastTime')}
        </AppText>
        <AppText variant="bodyStrong">{format.formatSets(example.lastRows, exercise)}</AppText>
      </View>
      <View style={[styles.row, { backgroundColor: tones[tone].tint }]}>
        <AppText variant="detailStrong" color={tone}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={tone}>
          {format.formatSets(example.rows, exercise)}
        </AppText>
      </View>
    </View>
  );
}

function createStyles({ colors, radius, spacing, splitRow }) {
  return {
    example: {
      borderRadius: radius.row,
      overflow: 'hidden',
      backgroundColor: colors.surfaceRaised,
    },
    row: { ...splitRow, paddingHorizontal: spacing.md, paddingVertical: 10 },
  };
}
