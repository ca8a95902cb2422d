import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { useStyles } from '../../theme/ThemeContext';

/** Shows one filter and opens its choices. `name` is 'muscle' or 'equipment'; null is "All". */
export function FilterButton({ name, values, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`library.filter.${name}`);
  const options = [
    { value: null, label: t('common.all') },
    ...values.map((other) => ({ value: other, label: t(`common.${name}.${other}`) })),
  ];
  const valueLabel = options.find((option) => option.value === value).label;
  const isActive = value !== null;
  const color = isActive ? 'onAction' : 'text';

  function handleChange(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <AppPressable
        label={`${title}: ${valueLabel}`}
        style={[styles.button, isActive && styles.active]}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="detailStrong" color={color} numberOfLines={1} style={styles.label}>
          {isActive ? valueLabel : title}
        </AppText>
        <Icon name="chevron-down" color={color} size={16} />
      </AppPressable>
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ChipGroup label={title} options={options} value={value} onChange={handleChange} />
      </BottomSheet>
    </>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceRaised,
    },
    active: { backgroundColor: colors.action },
    label: { flexShrink: 1 },
  };
}
