import { ExerciseReviewScreen } from '../../screens/import/ExerciseReviewScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { DayCard } from '../../screens/routine/DayCard';

/** The result of an import edits the new routine with the Routine tab's own card. */
function ImportRoute() {
  return <ImportScreen DayCard={DayCard} />;
}

/** Route name to screen component. Every tab's stack registers these. */
export const importRoutes = { Import: ImportRoute, ExerciseReview: ExerciseReviewScreen };
