import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PAIN_APPEARANCE } from '../../../components/painAppearance';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { PAIN_KINDS } from '../../../constants/records';
import { useStyles } from '../../../theme/ThemeContext';

/** Chooses the kind of `pain`, and says what that kind does to the plan. */
export function PainKindCard({ pain, onChangeKind }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const zoneName = t(`common.zone.${pain.zone}`);
  const options = PAIN_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.painKind.${kind}`),
    accessibilityLabel: `${zoneName}: ${t(`common.painKind.${kind}`)}`,
  }));

  return (
    <Card tone={PAIN_APPEARANCE[pain.kind].tone} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="rowTitle" style={styles.title}>
          {zoneName}
        </AppText>
        <SegmentedControl
          label={zoneName}
          options={options}
          value={pain.kind}
          isProportional
          style={styles.control}
          onChange={onChangeKind}
        />
      </View>
      <AppText variant="detail" color="textSubtle">
        {t(`checkIn.kindMeaning.${pain.kind}`)}
      </AppText>
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    title: { minWidth: 96 },
    control: { flexGrow: 1, flexBasis: 212 },
  };
}
