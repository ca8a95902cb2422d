import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { joinLabels } from '../utils/text';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A row without horizontal padding, for a Card, CardListItem or BottomSheet. With `onPress` it is
 * a button whose `label` defaults to its texts, so `leading` and `trailing` must not be controls.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  label = joinLabels([title, subtitle, value]),
  isDestructive = false,
  hasChevron = Boolean(onPress) && !isDestructive,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);

  const content = (
    <>
      {Boolean(icon) && <Icon name={icon} color={isDestructive ? 'red' : 'actionText'} />}
      {leading}
      <View style={styles.titles}>
        <AppText variant={icon ? 'rowLabel' : 'rowTitle'} color={isDestructive ? 'red' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textSubtle">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="detail" color="textSubtle" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="textSubtle" size={18} />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <AppPressable label={label} style={[styles.row, style]} onPress={onPress} {...pressableProps}>
      {content}
    </AppPressable>
  );
}

function createStyles({ spacing }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 52,
      paddingVertical: 10,
    },
    titles: { flex: 1 },
    value: { maxWidth: '40%' },
  };
}
