import { createI18n } from '../../src/i18n/createI18n';
import { describePlan } from '../../src/screens/today/describePlan';

const { t } = createI18n('en');

/** Parses "extraRep" or "red:sets" into a reason. */
function parseReason(notation) {
  const [code, change] = notation.split(':');
  return { code, params: { change } };
}

test.each([
  ['green', ['extraRep', 'reachTop'], 'Go for one more rep today.'],
  ['green', ['extraRep', 'jump', 'jump'], 'More reps and 2 weight jumps.'],
  ['green', ['jumpWithheld'], 'Make every set count.'],
  ['green', ['chooseWeight', 'firstTime'], 'Set your starting numbers today.'],
  ['yellow', ['repeat', 'jump'], 'You have a weight jump today.'],
  ['yellow', ['repeat', 'setAside'], 'Your usual numbers, no extra push.'],
  ['yellow', ['setAside'], 'Every exercise loads a painful area: rest or train light.'],
  ['red', ['red:setsAndLoad', 'redJumpWaits:setsAndLoad'], 'One set fewer and less weight.'],
  ['red', ['red:sets'], 'One set fewer today.'],
  ['red', ['red:setsAndLoad', 'red:sets'], 'An easier session than usual.'],
  ['red', ['red:none', 'chooseWeight'], 'No extra push today.'],
])('a %s day with %j reads "%s"', (light, notations, expectedText) => {
  expect(describePlan(light, notations.map(parseReason), t)).toBe(expectedText);
});
