/** The tone and icon of each kind of pain. */
export const PAIN_APPEARANCE = {
  dull: { tone: 'yellow', icon: 'warning' },
  sharp: { tone: 'red', icon: 'bandage' },
};
