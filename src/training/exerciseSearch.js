import { getSearchKey } from '../utils/text';

/** Maps gym shorthand and irregular plurals to the word that the catalog uses. */
const SYNONYMS = new Map([
  ['db', 'dumbbell'],
  ['bb', 'barbell'],
  ['abs', 'core'],
  ['abdominales', 'core'],
  ['flies', 'fly'],
  ['ups', 'up'],
]);

const PUNCTUATION = /[-()/.,'’]/g;

/** The plural ending of a word whose stem has three letters or more. "press" has none. */
const PLURAL_ENDING = /^(.+ss|.{2,}?[^s])e?s$/;

function splitWords(text) {
  return getSearchKey(text.replace(PUNCTUATION, ' ')).split(' ');
}

function getStem(word) {
  return SYNONYMS.get(word) ?? word.replace(PLURAL_ENDING, '$1');
}

/** Returns the words of `text`, their synonyms, and `text` without spaces, for "skullcrusher". */
function getSearchableText(text) {
  const words = splitWords(text);
  const synonyms = words.filter((word) => SYNONYMS.has(word)).map(getStem);
  return `${words.join(' ')} ${words.join('')} ${synonyms.join(' ')}`;
}

/**
 * Returns the `records` whose `getText(record)` holds every word of `query`, ignoring case,
 * accents, punctuation and plurals. A record whose `name` is the whole query comes first.
 */
export function searchRecords(records, query, getText) {
  const stems = splitWords(query).map(getStem);
  const queryKey = stems.join('');
  if (queryKey === '') return records;

  const matches = records.filter((record) => {
    const searchText = getSearchableText(getText(record));
    return stems.every((stem) => searchText.includes(stem));
  });
  const exactMatches = matches.filter(
    ({ name }) => splitWords(name).map(getStem).join('') === queryKey,
  );
  return [...new Set([...exactMatches, ...matches])];
}
