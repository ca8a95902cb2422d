// Semicolons and tabs are quoted too, because some spreadsheets split on them.
const NEEDS_QUOTES = /[",;\t\r\n\ufeff]/;

// Matches text that a spreadsheet would evaluate, also behind apostrophes so that escaping is
// reversible.
const FORMULA = /^'*[=+\-@\t\r]/;

export function formatCsvField(text) {
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Prefixes an apostrophe to text such as `=1+1`, so that a spreadsheet keeps it as text. */
export function escapeFormula(text) {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
}
