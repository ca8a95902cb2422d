import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { EquipmentBadge } from '../../components/EquipmentBadge';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { useStyles } from '../../theme/ThemeContext';
import { joinLabels } from '../../utils/text';
import { describeOption } from './describeOption';

/**
 * One exercise of a list. `tag` is a short status drawn in `tagTone`. With `selectionNumber` the row
 * is a checkbox: 0 is unchecked, and a higher number is its position in the selection.
 */
export const OptionRow = memo(function OptionRow({
  option,
  tag,
  tagTone,
  selectionNumber,
  isDisabled,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const description = describeOption(t, option);
  const isCheckbox = selectionNumber !== undefined;

  return (
    <AppPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? selectionNumber > 0 : undefined}
      label={joinLabels([option.name, description, tag])}
      isDisabled={isDisabled}
      style={styles.row}
      onPress={() => onPress(option)}
    >
      <EquipmentBadge equipment={option.equipment} />
      <View style={styles.titles}>
        <AppText variant="rowTitle">{option.name}</AppText>
        <View style={styles.details}>
          <AppText variant="detail" color="textSubtle">
            {description}
          </AppText>
          {Boolean(tag) && <Pill label={tag} tone={tagTone} />}
        </View>
      </View>
      {isCheckbox ? (
        <SelectionMark number={selectionNumber} />
      ) : (
        <Icon name="chevron-forward" color="textSubtle" size={18} />
      )}
    </AppPressable>
  );
});

function SelectionMark({ number }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, number > 0 && styles.checkedMark]}>
      {number > 0 && (
        <AppText variant="captionStrong" color="onAction" allowFontScaling={false}>
          {number}
        </AppText>
      )}
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    titles: { flex: 1 },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    mark: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1.5,
      borderColor: colors.outlineStrong,
    },
    checkedMark: { borderColor: colors.action, backgroundColor: colors.action },
  };
}
