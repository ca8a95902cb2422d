/** Version of the stored documents and of the JSON backup. */
export const FORMAT_VERSION = 1;

export const LANGUAGES = ['en', 'es'];
export const THEMES = ['system', 'dark', 'light'];
export const LIGHTS = ['green', 'yellow', 'red'];
export const PAIN_KINDS = ['dull', 'sharp'];
export const FEELS = ['easy', 'right', 'veryHeavy'];
export const SET_KINDS = ['working', 'warmup', 'drop'];
export const SESSION_STATES = ['active', 'finished', 'abandoned'];
export const SESSION_SOURCES = ['app', 'import'];
export const SESSION_EXERCISE_STATUSES = ['planned', 'done', 'skipped', 'setAside', 'light'];

export const DEFAULT_ITEM = { sets: 3, repMin: 8, repMax: 12, restSec: 90, startWeight: null };

export const DEFAULT_SETTINGS = {
  language: 'en',
  defaultUnit: 'kg',
  theme: 'system',
  checkInReminder: null,
  gymReminder: null,
  disclaimerAccepted: false,
  lastExportedAt: null,
};
