import { SessionDetailScreen } from '../../screens/history/detail/SessionDetailScreen';
import { ExerciseProgressScreen } from '../../screens/history/progress/ExerciseProgressScreen';

/** Route name to screen component. Every tab's stack registers these. */
export const historyRoutes = {
  SessionDetail: SessionDetailScreen,
  ExerciseProgress: ExerciseProgressScreen,
};
