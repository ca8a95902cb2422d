/** Comparison key for name uniqueness: ignores case and outer spaces. */
export function getNameKey(name) {
  return name.trim().toLowerCase();
}

/** Comparison key for search and import matching: ignores case, accents and spacing. */
export function getSearchKey(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Joins the parts of a line of details, without the falsy ones. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label. */
export function joinLabels(labels) {
  return labels.filter(Boolean).join(', ');
}
