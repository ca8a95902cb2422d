const STORAGE_KEY = 'setlight-dev';

const DEFAULT_DEV_SETTINGS = {
  clockOffsetMs: 0,
  notifierState: { permission: 'undetermined' },
  isWriteFailing: false,
  failingReadKeys: [],
  isFileAccessFailing: false,
};

/** Returns the state of the stand-ins, which localStorage keeps across a reload. */
export function readDevSettings() {
  return { ...DEFAULT_DEV_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function updateDevSettings(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readDevSettings(), ...changes }));
}

export function resetDevSettings() {
  localStorage.removeItem(STORAGE_KEY);
}
