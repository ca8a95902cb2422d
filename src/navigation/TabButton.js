import { useTranslation } from 'react-i18next';

import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useStyles } from '../theme/ThemeContext';

// A larger label would touch the edge of its pill on a 320-point window.
const MAX_LABEL_FONT_SCALE = 1.15;

export function TabButton({ tab, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(tab.labelKey);
  const color = isSelected ? 'onAction' : 'textSubtle';

  return (
    <AppPressable
      role="tab"
      label={label}
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} color={color} size={22} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

function createStyles({ colors, fonts, radius }) {
  return {
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    selected: { backgroundColor: colors.action },
    label: { fontFamily: fonts.semiBold },
  };
}
