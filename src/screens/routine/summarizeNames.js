const LISTED_NAME_COUNT = 2;

/** "Squat, Romanian Deadlift and 3 more" */
export function summarizeNames(t, names) {
  const listedNames = names.slice(0, LISTED_NAME_COUNT).join(', ');
  const count = names.length - LISTED_NAME_COUNT;
  return count > 0 ? t('routine.day.namesAndMore', { names: listedNames, count }) : listedNames;
}
