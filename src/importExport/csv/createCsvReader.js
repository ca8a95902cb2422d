const QUOTE = '"';
const BYTE_ORDER_MARK = '\ufeff';

/** Bounds the memory that a file of distinct rows takes. */
export const MAX_CACHED_SUFFIX_COUNT = 10_000;

/** Returns a search for the next `character` that scans each part of `text` only once. */
function createForwardSearch(text, character) {
  let foundIndex = -1;
  return (startIndex) => {
    if (foundIndex < startIndex) {
      foundIndex = text.indexOf(character, startIndex);
      if (foundIndex === -1) foundIndex = text.length;
    }
    return foundIndex;
  };
}

/**
 * Reads RFC 4180 text one record at a time, with any line ending. As in a spreadsheet, a quote
 * inside an unquoted field is literal and text after a closing quote belongs to the field.
 *
 * An export repeats itself. The prefix of `prefixFieldCount` fields (date, workout, exercise) is
 * parsed only when it differs from that of the record before, and the suffix (set, weight, reps)
 * only the first time that its text occurs. A repeat is the same array, so callers can cache by it.
 */
export function createCsvReader(text, delimiter, prefixFieldCount = 0) {
  const findDelimiter = createForwardSearch(text, delimiter);
  const findLineFeed = createForwardSearch(text, '\n');
  const findCarriageReturn = createForwardSearch(text, '\r');
  let position = text[0] === BYTE_ORDER_MARK ? 1 : 0;
  let rowNumber = 0;
  let hasUnclosedQuote = false;
  let lineEnd = -1;
  let prefix = null;
  const suffixFieldsByText = new Map();

  const findLineEnd = () => Math.min(findLineFeed(position), findCarriageReturn(position));

  function readQuotedText(openingIndex) {
    let closingIndex = text.indexOf(QUOTE, openingIndex + 1);
    let hasEscapedQuote = false;
    while (closingIndex !== -1 && text[closingIndex + 1] === QUOTE) {
      hasEscapedQuote = true;
      closingIndex = text.indexOf(QUOTE, closingIndex + 2);
    }
    if (closingIndex === -1) {
      hasUnclosedQuote = true;
      closingIndex = text.length;
    }
    position = Math.min(closingIndex + 1, text.length);
    const quotedText = text.slice(openingIndex + 1, closingIndex);
    return hasEscapedQuote ? quotedText.replace(/""/g, QUOTE) : quotedText;
  }

  function readFields(maxCount) {
    const fields = [];
    while (position <= lineEnd && fields.length < maxCount) {
      let field = '';
      let firstIndex = position;
      while (text[firstIndex] === ' ') firstIndex += 1;
      if (text[firstIndex] === QUOTE) {
        field = readQuotedText(firstIndex);
        if (position > lineEnd) lineEnd = findLineEnd();
      }
      let fieldEnd = position;
      if (text[position] !== delimiter) {
        fieldEnd = Math.min(findDelimiter(position), lineEnd);
        field += text.slice(position, fieldEnd);
      }
      fields.push(field);
      position = fieldEnd + 1;
    }
    return fields;
  }

  function readPrefix() {
    const startIndex = position;
    const isRepeated =
      prefix && text.slice(position, position + prefix.text.length) === prefix.text;
    if (isRepeated) position += prefix.text.length;
    lineEnd = findLineEnd();
    if (isRepeated) return prefix.fields;
    const fields = readFields(prefixFieldCount);
    if (position <= lineEnd) prefix = { text: text.slice(startIndex, position), fields };
    return fields;
  }

  function readSuffix() {
    if (position > lineEnd) return [];
    const firstLineEnd = lineEnd;
    const suffixText = text.slice(position, lineEnd);
    const cachedFields = suffixFieldsByText.get(suffixText);
    if (cachedFields) {
      position = lineEnd + 1;
      return cachedFields;
    }
    const fields = readFields(Infinity);
    // A quoted line break continues the record past `suffixText`.
    if (lineEnd === firstLineEnd && suffixFieldsByText.size < MAX_CACHED_SUFFIX_COUNT) {
      suffixFieldsByText.set(suffixText, fields);
    }
    return fields;
  }

  /** Returns the next record as `{ prefix, suffix }`, or null at the end of the text. */
  function readRecord() {
    if (position >= text.length) return null;
    rowNumber += 1;
    const record = { prefix: readPrefix(), suffix: readSuffix() };
    if (text[lineEnd] === '\r' && text[position] === '\n') position += 1;
    return record;
  }

  return {
    readRecord,
    /** The row of the last record as a spreadsheet numbers it, from 1. */
    getRowNumber: () => rowNumber,
    getProgress: () => Math.min(1, position / text.length),
    hasUnclosedQuote: () => hasUnclosedQuote,
  };
}
