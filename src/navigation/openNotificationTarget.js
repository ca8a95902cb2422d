import { openInTab } from '../components/navigationRef';
import { selectActiveSession } from '../store/selectors';
import { refreshDate } from '../store/sessionActions';
import { selectCurrentCheckIn } from '../store/todaySelectors';

function getRouteName(state, target) {
  if (target === 'checkIn' && !selectCurrentCheckIn(state)) return 'CheckIn';
  if (target === 'session' && selectActiveSession(state)) return 'Session';
  return 'Today';
}

/** Opens the screen of a pressed notification. */
export function openNotificationTarget(store, target) {
  // A press can arrive before the return to the foreground has updated the date.
  refreshDate(store);
  openInTab('TodayTab', getRouteName(store.getState(), target));
}
