import { getSearchKey } from '../../utils/text';
import { createReplacer } from './createReplacer';
import { translateTerms } from './translations';

const MAX_ANALYZED_LENGTH = 200;

// Each phrase becomes one spelling, so that the rules and the catalog need to list only that one.
const unifySpellings = createReplacer([
  [/\b(pull|push|chin|sit|step|press|muscle|v) ?ups?\b/g, '$1up'],
  [/\b(pull|push|press) ?downs?\b/g, '$1down'],
  [/\b(pull|cross) overs?\b/g, '$1over'],
  [/\b(dead|skull|kick|wood|face|bent) (lift|crusher|back|chop|pull|over)/g, '$1$2'],
  [/\b(bench|leg|chest|shoulder|hip|calf)(press|curl|ext|thrust|raise)/g, '$1 $2'],
  [/\b(flyes?|flys|flies)\b/g, 'fly'],
  [/\b(db|dbs|dumb?bells?|dumb?ells?|man?cuernas?)\b/g, 'dumbbell'],
  [/\b(kb|kettle ?bells?|pesas? rusas?)\b/g, 'kettlebell'],
  [/\b(barra (ez|z)|(ez|e z|sz)( curl)?( bar)?)\b/g, 'ez barbell'],
  [/\b((trap|hex) ?bar|barra hexagonal)\b/g, 'trapbar'],
  [/\b(smith( machine)?|maquina smith|multipower)\b/g, 'smith machine'],
  [/\b(hammer ?strength|plate loaded)\b/g, 'plateloaded machine'],
  [/\b(body ?weight|peso corporal|sin peso)\b/g, 'bodyweight'],
  [/\b(weighted|con peso anadido|con lastre|lastrad[ao]s?)\b/g, 'weighted'],
  [/\b(assist(ed)?|asistid[ao]s?)\b/g, 'assisted'],
  [/\b(one|single|1) (arm|hand)(ed)?\b|\ba (una mano|un brazo)\b/g, 'singlearm'],
]);

// The first match wins: a "Cable Curl (EZ Bar)" is a cable exercise.
const EQUIPMENT_PATTERNS = [
  ['cable', /\b(cables?|poleas?|pulley)\b/],
  ['machine', /\b(machine|maquina)\b/],
  ['dumbbell', /\b(dumbbell|kettlebell)\b/],
  ['barbell', /\b(barbell|bb|trapbar|con barra)\b/],
  ['bodyweight', /\b(bodyweight|bw|bands?|bandas?|trx|suspension|rings?)\b/],
];

// Bands, kettlebells, EZ bars and Smith machines keep their word: their weights are not comparable.
const EQUIPMENT_WORD = /^(cables?|poleas?|pulley|machine|maquina|dumbbell|barbell|bb|barra)$/;
const FILLER_WORD = /^(a|al|con|de|del|el|en|la|las|los|on|the|with|weighted)$/;

/**
 * Returns `{ text, equipment, isAssisted, movementKey }`. `text` is the name in lower-case words
 * with uniform spellings, and `equipment` is null unless the name states it. `movementKey` ignores
 * equipment, word order and plurals: "Curls (Dumbbell)" and "Barbell Curl" share one.
 */
export function parseExerciseName(name) {
  const words = getSearchKey(name.slice(0, MAX_ANALYZED_LENGTH))
    .replace(/\(barra\)/g, ' barbell ')
    .replace(/[\s!-/:-@[-`{-~’–—]+/g, ' ')
    .trim();
  const text = unifySpellings(translateTerms(words));
  const stems = text
    .split(' ')
    .filter((word) => !EQUIPMENT_WORD.test(word) && !FILLER_WORD.test(word))
    .map((word) => word.replace(/(..)[es]+$/, '$1'));
  return {
    text,
    equipment: EQUIPMENT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
    isAssisted: /\bassisted\b/.test(text),
    movementKey: [...new Set(stems)].sort().join(' '),
  };
}
