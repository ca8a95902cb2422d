import {
  GREEN_MIN_SCORE,
  RATING_NAMES,
  SKIPPED_RATING,
  YELLOW_MIN_SCORE,
} from '../constants/rules';

/** The readiness that Today previews before the check-in. */
export const PREVIEW_CHECK_IN = { light: 'yellow', pains: [] };

export const SKIPPED_RATINGS = Object.fromEntries(
  RATING_NAMES.map((name) => [name, SKIPPED_RATING]),
);

function getScore(ratings) {
  return RATING_NAMES.reduce((sum, name) => sum + ratings[name], 0);
}

export function getLight(score, pains) {
  if (score < YELLOW_MIN_SCORE) return 'red';
  const hasSharpPain = pains.some((pain) => pain.kind === 'sharp');
  return score >= GREEN_MIN_SCORE && !hasSharpPain ? 'green' : 'yellow';
}

export function createCheckIn({ id, date, createdAt, ratings, pains, skipped }) {
  const { sleep, energy, muscles, mood } = ratings;
  const score = getScore(ratings);
  const light = getLight(score, pains);
  return { id, date, createdAt, sleep, energy, muscles, mood, score, light, pains, skipped };
}

/** True when sharp pain gave `checkIn` a lower light than its score alone would. */
export function isLightCapped(checkIn) {
  return checkIn.light !== getLight(checkIn.score, []);
}
