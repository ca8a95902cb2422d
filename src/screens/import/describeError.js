const PARAMETER_FORMATTERS = {
  missingColumns: ({ columns }, t) => ({
    count: columns.length,
    columns: columns.map((column) => t(`import.column.${column}`)).join(', '),
  }),
  tooManySets: ({ maxSetCount }, _t, format) => ({ maxSetCount: format.formatNumber(maxSetCount) }),
  monthTooLarge: ({ month }, _t, format) => ({ month: format.formatMonthTitle(month) }),
  damagedBackup: ({ path }) => ({ path, context: path ? 'field' : undefined }),
};

/** Returns the `title` (the cause) and the `message` (the way forward) of an import's error. */
export function describeError({ code, params }, t, format) {
  const values = PARAMETER_FORMATTERS[code]?.(params, t, format) ?? params;
  return {
    title: t(`import.error.${code}.title`, values),
    message: t(`import.error.${code}.message`, values),
  };
}
