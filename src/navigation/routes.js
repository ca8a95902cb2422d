import { SessionDetailScreen } from '../screens/history/detail/SessionDetailScreen';
import { ExerciseProgressScreen } from '../screens/history/progress/ExerciseProgressScreen';
import { ExerciseReviewScreen } from '../screens/import/ExerciseReviewScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ExerciseEditorScreen } from '../screens/library/ExerciseEditorScreen';
import { ExercisePickerScreen } from '../screens/library/ExercisePickerScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { CreateRoutineScreen } from '../screens/routine/CreateRoutineScreen';
import { ItemEditorScreen } from '../screens/routine/ItemEditorScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { DeleteDataScreen } from '../screens/settings/DeleteDataScreen';
import { SessionSummaryScreen } from '../screens/summary/SessionSummaryScreen';
import { CheckInScreen } from '../screens/today/checkIn/CheckInScreen';
import { PainScreen } from '../screens/today/checkIn/PainScreen';

/** Route name to screen component. Every tab's stack registers these. */
export const SHARED_ROUTES = {
  CheckIn: CheckInScreen,
  Pain: PainScreen,
  Rules: RulesScreen,
  Session: SessionScreen,
  SessionSummary: SessionSummaryScreen,
  CreateRoutine: CreateRoutineScreen,
  ItemEditor: ItemEditorScreen,
  Library: LibraryScreen,
  ExerciseEditor: ExerciseEditorScreen,
  ExercisePicker: ExercisePickerScreen,
  SessionDetail: SessionDetailScreen,
  ExerciseProgress: ExerciseProgressScreen,
  Import: ImportScreen,
  ExerciseReview: ExerciseReviewScreen,
  DeleteData: DeleteDataScreen,
};
