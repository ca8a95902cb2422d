import { ZONES } from '../constants/exercise';
import { RECURRING_PAIN_DAY_COUNT, RECURRING_PAIN_WINDOW_DAYS } from '../constants/rules';
import { fromDayNumber, toDayNumber } from '../utils/calendar';

function getZonesOfKind(pains, kind) {
  return pains.filter((pain) => pain.kind === kind).map((pain) => pain.zone);
}

/** Returns the zones that `exercise` loads and that have pain of `kind`. */
export function getPainfulZones(exercise, pains, kind) {
  return getZonesOfKind(pains, kind).filter((zone) => exercise.loadZones.includes(zone));
}

/** Returns the sharp-pain zones for which it is unknown whether `exercise` loads them. */
export function getUnreviewedZones(exercise, pains) {
  if (!exercise.needsReview) return [];
  const reviewedZones = [...exercise.loadZones, ...(exercise.clearedZones ?? [])];
  return getZonesOfKind(pains, 'sharp').filter((zone) => !reviewedZones.includes(zone));
}

/** Returns the zones reported on `date` that keep returning within the window ending on it. */
export function getRecurringPainZones(checkIns, date) {
  const firstDate = fromDayNumber(toDayNumber(date) - RECURRING_PAIN_WINDOW_DAYS + 1);
  const recentCheckIns = checkIns.filter(
    (checkIn) => checkIn.date >= firstDate && checkIn.date <= date,
  );

  return ZONES.filter((zone) => {
    const painDates = new Set(
      recentCheckIns
        .filter((checkIn) => checkIn.pains.some((pain) => pain.zone === zone))
        .map((checkIn) => checkIn.date),
    );
    return painDates.has(date) && painDates.size >= RECURRING_PAIN_DAY_COUNT;
  });
}
