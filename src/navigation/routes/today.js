import { SessionSummaryScreen } from '../../screens/summary/SessionSummaryScreen';
import { CheckInScreen } from '../../screens/today/checkIn/CheckInScreen';
import { PainScreen } from '../../screens/today/checkIn/PainScreen';

/** Route name to screen component. Every tab's stack registers these. */
export const todayRoutes = {
  CheckIn: CheckInScreen,
  Pain: PainScreen,
  SessionSummary: SessionSummaryScreen,
};
