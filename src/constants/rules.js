// The engine and the "How the rules work" screen both read these values.

export const RATING_NAMES = ['sleep', 'energy', 'muscles', 'mood'];
export const MAX_RATING = 5;
export const SKIPPED_RATING = 3;
export const MAX_SCORE = RATING_NAMES.length * MAX_RATING;
export const GREEN_MIN_SCORE = 16;
export const YELLOW_MIN_SCORE = 11;

export const GREEN_EXTRA_REPS = 1;
export const RED_SET_REDUCTION = 1;
export const RED_WEIGHT_REDUCTION_PERCENT = 10;
export const TRAIN_LIGHT_PERCENT = 50;
export const REPS_IN_RESERVE = { min: 1, max: 3 };

export const RECURRING_PAIN_DAY_COUNT = 3;
export const RECURRING_PAIN_WINDOW_DAYS = 14;

export const ABANDON_AFTER_HOURS = 12;
export const LATE_FINISH_MINUTES = 30;
export const REST_ADJUSTMENT_SEC = 15;
