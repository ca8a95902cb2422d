import { CreateRoutineScreen } from '../../screens/routine/CreateRoutineScreen';
import { ItemEditorScreen } from '../../screens/routine/ItemEditorScreen';

/** Route name to screen component. Every tab's stack registers these. */
export const routineRoutes = {
  CreateRoutine: CreateRoutineScreen,
  ItemEditor: ItemEditorScreen,
};
