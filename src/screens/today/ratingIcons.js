export const RATING_ICONS = { sleep: 'moon', energy: 'flash', muscles: 'body', mood: 'happy' };
