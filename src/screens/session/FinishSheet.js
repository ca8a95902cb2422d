import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FeelSheet } from '../../components/FeelSheet';
import { finishSession } from '../../store/sessionActions';
import { useAppStore } from '../../store/StoreContext';
import { getRemainingSetCount } from '../../training/session/progress';

export function FinishSheet({ session, onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const remainingSetCount = getRemainingSetCount(session);

  function handleSelect(feel) {
    navigation.replace('SessionSummary', { sessionId: session.id });
    finishSession(store, feel);
  }

  return (
    <FeelSheet onSelect={handleSelect} onClose={onClose}>
      {remainingSetCount > 0 && (
        <Banner
          type="warning"
          title={t('session.finish.setsLeft', { count: remainingSetCount })}
          message={t('session.finish.setsLeftMessage')}
          actions={[{ label: t('session.finish.keepTraining'), onPress: onClose }]}
        />
      )}
    </FeelSheet>
  );
}
