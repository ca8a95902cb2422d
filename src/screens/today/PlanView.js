import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { ReasonSheet } from '../../components/ReasonSheet';
import { skipCheckIn } from '../../store/checkInActions';
import { startSession } from '../../store/sessionActions';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { selectCurrentCheckIn, selectTodayPlan } from '../../store/todaySelectors';
import { ChangeDayButton } from './ChangeDayButton';
import { describePlan } from './describePlan';
import { ExerciseRow } from './ExerciseRow';
import { PreviewCard } from './PreviewCard';
import { ReadinessCard } from './ReadinessCard';
import { TodayLayout } from './TodayLayout';

/** Today before a session starts. `finishedSession` is one already done today, or null. */
export function PlanView({ day, finishedSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkIn = useSelector(selectCurrentCheckIn);
  const entries = useSelector(selectTodayPlan);
  const [openItemId, setOpenItemId] = useState(null);
  const openEntry = entries.find(({ item }) => item.id === openItemId);
  const reasons = entries.map(({ plan }) => plan.reason);

  return (
    <TodayLayout
      title={day.name}
      trailing={<ChangeDayButton dayId={day.id} />}
      footer={checkIn ? <StartButton /> : <CheckInButtons />}
    >
      {finishedSession && (
        <Card isList>
          <ListRow
            leading={<IconBadge icon="checkmark" tone="green" size={32} />}
            title={t('today.done.earlier', { dayName: finishedSession.dayName })}
            onPress={() => navigation.navigate('SessionSummary', { sessionId: finishedSession.id })}
          />
        </Card>
      )}
      {checkIn ? (
        <ReadinessCard checkIn={checkIn} message={describePlan(checkIn.light, reasons, t)} />
      ) : (
        <PreviewCard />
      )}
      <Card isList>
        {entries.map(({ item, exercise, plan }) => (
          <ExerciseRow
            key={item.id}
            exercise={exercise}
            rows={plan.rows}
            reason={plan.reason}
            pains={checkIn?.pains ?? []}
            onPress={() => setOpenItemId(item.id)}
          />
        ))}
      </Card>
      {openEntry && (
        <ReasonSheet
          {...openEntry}
          checkIn={checkIn}
          onClose={() => setOpenItemId(null)}
          onOpenRules={() => navigation.navigate('Rules')}
        />
      )}
    </TodayLayout>
  );
}

function CheckInButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.action.skip')}
        accessibilityLabel={t('today.skipLabel')}
        onPress={() => skipCheckIn(store)}
      />
      <Button
        icon="happy"
        label={t('today.checkIn')}
        onPress={() => navigation.navigate('CheckIn')}
      />
    </ButtonRow>
  );
}

function StartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();

  function handlePress() {
    if (startSession(store)) navigation.navigate('Session');
  }

  return <Button icon="play" label={t('today.start')} onPress={handlePress} />;
}
