import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useKeyboardVisibility } from './useKeyboardVisibility';
import { useScrollProps } from './useScrollProps';

/**
 * A panel over the whole app. `children` mount when it opens and render one commit after their
 * owner, so keep the text of a field in a component inside the sheet, or its cursor jumps.
 * With `isScrollable={false}` the caller supplies the scroll view, such as a ScreenList.
 */
export function BottomSheet({ isVisible = true, ...props }) {
  const styles = useStyles(createStyles);
  if (!isVisible) return null;

  return (
    <Overlay
      label={props.title}
      placement="bottom"
      panelStyle={styles.panel}
      onClose={props.onClose}
    >
      <SheetContent {...props} />
    </Overlay>
  );
}

function SheetContent({ title, subtitle, footer, isScrollable = true, onClose, children }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const scrollProps = useScrollProps();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const paddingBottom = isKeyboardVisible ? 0 : Math.max(insets.bottom, spacing.xs);

  return (
    <View style={[styles.shrink, { paddingBottom }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="detail" color="textSubtle">
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label={t('common.action.close')} onPress={onClose} />
      </View>
      {isScrollable ? (
        <ScrollView {...scrollProps} alwaysBounceVertical={false}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.shrink}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    panel: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.outline,
    },
    shrink: { flexShrink: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.sm,
    },
    titles: { flex: 1 },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  };
}
