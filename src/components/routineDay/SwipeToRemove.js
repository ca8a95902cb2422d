import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useStyles } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const ACTION_WIDTH = 120;

/** Calls `onRemove` when `children` is released after a swipe to the left. */
export function SwipeToRemove({ onRemove, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" color="onRed" />
      <AppText variant="bodyStrong" color="onRed">
        {t('common.action.remove')}
      </AppText>
    </View>
  );

  return (
    <ReanimatedSwipeable
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableWillOpen={onRemove}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

function createStyles({ colors, spacing }) {
  return {
    action: {
      width: ACTION_WIDTH,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      backgroundColor: colors.redFill,
    },
  };
}
