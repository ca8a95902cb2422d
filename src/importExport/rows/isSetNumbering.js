// Skipped rows leave gaps in the numbers.
const MIN_NUMBERED_SHARE = 0.9;

// One top set followed by two lighter ones also reads 1, 2.
const MIN_LAST_NUMBER = 3;

/** Whether the "Sets" column of `rows` numbers each exercise's sets 1, 2, 3 instead of counting them. */
export function isSetNumbering(rows) {
  const numberedRows = rows.filter((row, index) => {
    const previous = rows[index - 1];
    return row.set.setCount === (previous?.block === row.block ? previous.set.setCount + 1 : 1);
  });
  return (
    numberedRows.length >= MIN_NUMBERED_SHARE * rows.length &&
    numberedRows.some((row) => row.set.setCount >= MIN_LAST_NUMBER)
  );
}
