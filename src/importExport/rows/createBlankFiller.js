import { isBlankField } from '../csv/records';

// After this many repeats without a blank, a column is one that the lifter fills in on every row.
const FILLED_COLUMN_REPEAT_COUNT = 2;

function countRepeats(repeatCount, cell, isRepeat) {
  if (isBlankField(cell)) return 0;
  return isRepeat ? repeatCount + 1 : repeatCount;
}

const isOmitted = (cell, repeatCount) =>
  isBlankField(cell) && repeatCount < FILLED_COLUMN_REPEAT_COUNT;

/**
 * A spreadsheet often names a date, a workout or an exercise only on its first row. Returns a
 * function to call with the `{ date, workout, exercise }` cells of each row in turn, which fills
 * their blanks from the row above. A blank in a column that is otherwise filled in stays blank.
 */
export function createBlankFiller(columns) {
  // Only a sheet that lists the dates under each exercise continues an exercise on another date.
  const isGroupedByExercise = columns.exercise < columns.date;
  let above = { date: '', workout: '', exercise: '' };
  let dateRepeatCount = 0;
  let exerciseRepeatCount = 0;

  return (cells) => {
    const omitsExercise = isOmitted(cells.exercise, exerciseRepeatCount);
    // Another set of the exercise above needs no date, however the other rows are written.
    const omitsDate = isOmitted(cells.date, omitsExercise ? 0 : dateRepeatCount);

    const date = omitsDate ? above.date : cells.date;
    const isSameDate = date === above.date;
    const workout = isSameDate && isBlankField(cells.workout) ? above.workout : cells.workout;
    const isSameGroup = isGroupedByExercise || (isSameDate && workout === above.workout);
    const exercise = omitsExercise && isSameGroup ? above.exercise : cells.exercise;

    const isSameExercise = isSameDate && exercise === above.exercise;
    dateRepeatCount = countRepeats(dateRepeatCount, cells.date, isSameDate);
    exerciseRepeatCount = countRepeats(exerciseRepeatCount, cells.exercise, isSameExercise);
    above = { date, workout, exercise };
    return above;
  };
}
