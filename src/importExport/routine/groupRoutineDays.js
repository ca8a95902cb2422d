import { groupBy } from '../../utils/collections';
import { getSearchKey } from '../../utils/text';
import { sumBy } from '../collections';
import { cleanName, getMatchKey } from '../names';
import { countCommonExercises } from '../sessions/sessionQueries';

const MIN_SESSION_COUNT = 2;
const MIN_SIMILARITY = 0.5;

// Spaces, punctuation and emoji: Hevy ends its default names with a sun or a moon.
const NON_LETTERS = /[ -/:-@\u2000-\u2bff\ud800-\udfff]|\ufe0f/;

// The names that apps give an empty workout: "Evening Workout", "Entrenamiento por la tarde".
const GENERIC_WORD = new RegExp(
  `^(${[
    'workout|training|session|gym|new|empty|quick|early|late|morning|midday|noon|afternoon|evening|night',
    'entrenamiento|entreno|sesion|nuevo|por|la|de|del|al|a|manana|mediodia|tarde|noche|madrugada|temprano|matutino|vespertino|nocturno',
    '(morgen|mittag|vormittag|nachmittag|abend|nacht)s?(training|workout)?|fruh|am',
    'entrainement|seance|du|l|matin|matinal|midi|apres|soir|nuit',
    'treino|treinamento|da|manha|noite',
  ].join('|')})$`,
);

// A program repeats one day as "Week 1 Squat", "Week 2 Squat" or "W1D1", "W2D1".
const WEEK_NUMBER = /\b(week|wk|semana|w) ?\d+/gi;
const OUTER_SEPARATORS = /^[ ,:|·-]+|[ ,:|·-]+$|\( ?\)/g;

function getDayName({ dayName }) {
  const name = dayName.replace(WEEK_NUMBER, '');
  return name === dayName ? name : cleanName(name.replace(OUTER_SEPARATORS, ''));
}

function isGenericName(name) {
  const words = getSearchKey(name).split(NON_LETTERS).filter(Boolean);
  return words.every((word) => GENERIC_WORD.test(word));
}

/** Returns the Dice coefficient of the exercises of two sessions, from 0 to 1. */
function getSimilarity(first, second) {
  const commonCount = countCommonExercises(first, second);
  return (2 * commonCount) / (first.exercises.length + second.exercises.length);
}

function findSimilarGroup(groups, session) {
  let best = { group: undefined, similarity: MIN_SIMILARITY };
  for (const group of groups) {
    const similarity =
      sumBy(group.sessions, (member) => getSimilarity(member, session)) / group.sessions.length;
    if (similarity > best.similarity) best = { group, similarity };
  }
  return best.group;
}

/**
 * Groups `sessions` (newest first) into repeated days: by name, or by similar exercises when the
 * name is missing, generic or used once. Returns `[{ name, sessions }]`; `name` may be null.
 */
export function groupRoutineDays(sessions) {
  const namedSessions = sessions.filter((session) => !isGenericName(getDayName(session)));
  const groups = [...groupBy(namedSessions, (session) => getMatchKey(getDayName(session))).values()]
    .filter((members) => members.length >= MIN_SESSION_COUNT)
    .map((members) => ({ name: getDayName(members[0]), sessions: members }));

  const groupedSessions = new Set(groups.flatMap((group) => group.sessions));
  for (const session of sessions.filter((candidate) => !groupedSessions.has(candidate))) {
    const group = findSimilarGroup(groups, session);
    if (group) group.sessions.push(session);
    else groups.push({ name: null, sessions: [session] });
  }

  return groups
    .filter((group) => group.sessions.length >= MIN_SESSION_COUNT)
    .map(({ name, sessions: members }) => ({
      name,
      sessions: sessions.filter((session) => members.includes(session)),
    }));
}
