import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { FeelSheet } from '../../../components/FeelSheet';
import { saveAbandonedSession } from '../../../store/sessionActions';
import { useAppStore } from '../../../store/StoreContext';

export function UnfinishedBanner({ sessionId }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [isAskingFeel, setIsAskingFeel] = useState(false);

  return (
    <>
      <Banner
        icon="hourglass-outline"
        title={t('history.detail.unfinishedTitle')}
        message={t('history.detail.unfinishedMessage')}
        actions={[
          {
            label: t('history.detail.saveAsFinished'),
            variant: 'primary',
            onPress: () => setIsAskingFeel(true),
          },
        ]}
      />
      {isAskingFeel && (
        <FeelSheet
          onSelect={(feel) => saveAbandonedSession(store, sessionId, feel)}
          onClose={() => setIsAskingFeel(false)}
        />
      )}
    </>
  );
}
