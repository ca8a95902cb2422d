import { ExerciseEditorScreen } from '../../screens/library/ExerciseEditorScreen';
import { ExercisePickerScreen } from '../../screens/library/ExercisePickerScreen';
import { LibraryScreen } from '../../screens/library/LibraryScreen';

/** Route name to screen component. Every tab's stack registers these. */
export const libraryRoutes = {
  Library: LibraryScreen,
  ExerciseEditor: ExerciseEditorScreen,
  ExercisePicker: ExercisePickerScreen,
};
