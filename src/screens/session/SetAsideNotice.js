import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { describeZones } from '../../i18n/describeReason';
import { useFormat } from '../../i18n/useFormat';
import { planTrainingLight, trainLight } from '../../store/sessionExerciseActions';
import { useAppStore } from '../../store/StoreContext';

export function SetAsideNotice({ sessionExercise, exercise }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { formatPlan } = useFormat();
  const lightRows = planTrainingLight(store.getState(), sessionExercise).targets;
  const zones = describeZones(sessionExercise.reason.params.zones, t);

  return (
    <>
      <Banner
        type="error"
        icon="bandage"
        title={t('session.setAside.title')}
        message={t('session.setAside.message', { zones })}
        actions={[
          {
            label: t('session.setAside.trainLight'),
            onPress: () => trainLight(store, sessionExercise.id),
          },
        ]}
      />
      <AppText variant="detail" color="textSubtle" align="center">
        {t('session.setAside.lightPlan', { plan: formatPlan(lightRows, exercise) })}
      </AppText>
    </>
  );
}
