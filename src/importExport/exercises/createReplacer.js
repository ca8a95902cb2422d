/** Returns a function that applies every `[pattern, replacement]` to a text, in order. */
export function createReplacer(replacements) {
  // Most texts need no replacement, and one search says so.
  const anyPattern = new RegExp(replacements.map(([pattern]) => pattern.source).join('|'));
  return (text) =>
    anyPattern.test(text)
      ? replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text)
      : text;
}
