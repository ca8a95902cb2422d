import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { LightPill } from '../../components/LightPill';
import { selectActiveSession } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectCurrentCheckIn } from '../../store/todaySelectors';
import { ActiveSessionDetails } from './ActiveSessionDetails';
import { ReadinessCard } from './ReadinessCard';
import { TodayLayout } from './TodayLayout';

const selectDayName = (state) => selectActiveSession(state)?.dayName;

/** Today during a session. A confirmed set renders only ActiveSessionDetails again. */
export function ActiveSessionView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useSelector(selectDayName);
  const checkIn = useSelector(selectCurrentCheckIn);

  return (
    <TodayLayout
      title={dayName}
      trailing={checkIn && <LightPill light={checkIn.light} isLong />}
      footer={
        <Button
          icon="play"
          label={t('today.resume')}
          onPress={() => navigation.navigate('Session')}
        />
      }
    >
      <DeferredContent>
        <ActiveSessionDetails />
        {checkIn && <ReadinessCard checkIn={checkIn} />}
      </DeferredContent>
    </TodayLayout>
  );
}
