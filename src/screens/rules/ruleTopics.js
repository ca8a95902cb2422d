/**
 * The cards of the rules screen, in order. `points` are keys under `rules.topic.<name>`, and
 * `getRuleExamples` has an example under `name` for the topics that show one.
 */
export const RULE_SECTIONS = {
  readiness: [
    { name: 'score', icon: 'speedometer', points: ['sum', 'cap', 'skip'] },
    { name: 'green', icon: 'trending-up', tone: 'green', points: ['reps'] },
    { name: 'yellow', icon: 'repeat', tone: 'yellow', points: ['same'] },
    { name: 'red', icon: 'battery-half', tone: 'red', points: ['less', 'assisted'] },
  ],
  progression: [
    { name: 'jump', icon: 'arrow-up', tone: 'green', points: ['earn', 'choose', 'wait', 'body'] },
    { name: 'reserve', icon: 'hand-left', points: ['stop'] },
    { name: 'baseline', icon: 'shield-checkmark', points: ['easy', 'counted', 'perDay', 'first'] },
    { name: 'weights', icon: 'barbell', points: ['step', 'typed', 'unit'] },
  ],
  pain: [
    { name: 'pain', icon: 'bandage', tone: 'red', points: ['setAside', 'light', 'body'] },
    { name: 'dull', icon: 'warning', tone: 'yellow', points: ['caution', 'recurring'] },
  ],
  sessions: [
    { name: 'swap', icon: 'swap-horizontal', points: ['alternative', 'history'] },
    { name: 'days', icon: 'calendar', points: ['order', 'abandon', 'late'] },
  ],
};
