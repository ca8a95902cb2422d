import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { presentToast } from './presentToast';

/** Returns `showUndoToast({ message, onUndo })`, where `message` is translated text. */
export function useUndoToast() {
  const { t } = useTranslation();

  return useCallback(
    ({ message, onUndo }) => {
      const action = { label: t('common.action.undo'), onPress: onUndo };
      presentToast({ type: 'info', message, action });
    },
    [t],
  );
}
