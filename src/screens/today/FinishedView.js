import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { chooseDay } from '../../store/sessionActions';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { selectCurrentCheckIn } from '../../store/todaySelectors';
import { FinishedSessionCard } from './FinishedSessionCard';
import { NextDayCard } from './NextDayCard';
import { ReadinessCard } from './ReadinessCard';
import { TodayLayout } from './TodayLayout';

/** Today once `session` is done. Choosing a day brings the plan back. */
export function FinishedView({ session, nextDay }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const checkIn = useSelector(selectCurrentCheckIn);

  return (
    <TodayLayout
      title={t('today.done.title')}
      footer={
        <Button
          variant="secondary"
          icon="barbell"
          label={t('today.done.trainAgain')}
          onPress={() => chooseDay(store, nextDay.id)}
        />
      }
    >
      <FinishedSessionCard session={session} />
      <NextDayCard day={nextDay} />
      {checkIn && <ReadinessCard checkIn={checkIn} />}
    </TodayLayout>
  );
}
