import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { answerZoneQuestion } from '../../store/sessionExerciseActions';
import { useAppStore } from '../../store/StoreContext';

/** Asks whether `exercise`, whose zones are unknown, loads the painful `zone`. */
export function ZoneQuestion({ exercise, zone }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const answer = (isLoaded) =>
    answerZoneQuestion(store, { exerciseId: exercise.id, zone, isLoaded });

  return (
    <Banner
      type="warning"
      icon="help-circle"
      title={t('session.zoneQuestion.title', { zone: t(`common.zone.${zone}`) })}
      message={t('session.zoneQuestion.message')}
      actions={[
        { label: t('session.zoneQuestion.yes'), onPress: () => answer(true) },
        { label: t('session.zoneQuestion.no'), onPress: () => answer(false) },
      ]}
    />
  );
}
