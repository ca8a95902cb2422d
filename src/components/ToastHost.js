import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAppStore, useSelector } from '../store/StoreContext';
import { useTheme } from '../theme/ThemeContext';
import { presentToast } from './presentToast';
import { ToastCard } from './ToastCard';

function renderToast({ type, text1, isVisible, props, hide }) {
  if (!text1) return null;
  return (
    <ToastCard
      type={type}
      message={text1}
      action={props.action}
      isVisible={isVisible}
      onHide={hide}
    />
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

/** Shows each new value of `state.toast`. */
export function ToastHost() {
  const { i18n } = useAppStore();
  const toast = useSelector((state) => state.toast);
  const { spacing, tabBarHeight } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) presentToast({ type: toast.type, message: i18n.t(toast.messageKey, toast.params) });
  }, [toast, i18n]);

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      bottomOffset={Math.max(insets.bottom, spacing.md) + tabBarHeight + spacing.sm}
    />
  );
}
