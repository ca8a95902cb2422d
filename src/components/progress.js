import { clampToLimit } from '../constants/limits';

/** Keeps `progress` in 0 to 1. NaN, as from 0 / 0, becomes 0. */
export function clampProgress(progress) {
  return clampToLimit(progress || 0, { min: 0, max: 1 });
}

/** The action fill is too dark against the track, so that tone uses its text colour. */
export function getProgressColor({ tones }, tone) {
  return tone === 'action' ? tones.action.text : tones[tone].fill;
}

/** Returns the accessibility props of a progress indicator. */
export function getProgressProps(label, progress) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
