import { selectHasActiveSession } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectSessionFinishedToday, selectTodayDay } from '../../store/todaySelectors';
import { ActiveSessionView } from './ActiveSessionView';
import { FinishedView } from './FinishedView';
import { NoRoutineView } from './NoRoutineView';
import { PlanView } from './PlanView';

const selectHasChosenDay = (state) => state.chosenDayId !== null;

export function TodayScreen() {
  const hasActiveSession = useSelector(selectHasActiveSession);
  const hasChosenDay = useSelector(selectHasChosenDay);
  const day = useSelector(selectTodayDay);
  const finishedSession = useSelector(selectSessionFinishedToday);

  if (hasActiveSession) return <ActiveSessionView />;
  if (!day) return <NoRoutineView />;
  if (finishedSession && !hasChosenDay) {
    return <FinishedView session={finishedSession} nextDay={day} />;
  }
  return <PlanView day={day} finishedSession={finishedSession} />;
}
