// Numbers as people and spreadsheets write them. Most show which mark is the decimal one; "1,250" and "1.250" do not.
const LONGEST = 40;
const PATTERNS = {
  point: /^[+-]?(?=\.?\d)(?:[1-9]\d{0,2}(?:[, '’]\d{3})+|\d*)(?:\.\d*)?(?:e[+-]?\d+)?$/i,
  comma: /^[+-]?(?=,?\d)(?:[1-9]\d{0,2}(?:[. '’]\d{3})+|\d*)(?:,\d*)?(?:e[+-]?\d+)?$/i,
};

/** The number that `text` is with each decimal mark, or undefined where it is none. */
export function readingsOf(typed) {
  const text = typed.replace(/^'/, '').replace(/^[−–]/, '-');
  const fits = (mark) => text.length <= LONGEST && PATTERNS[mark].test(text);
  return {
    point: fits('point') ? Number(text.replace(/[, '’]/g, '')) : undefined,
    comma: fits('comma') ? Number(text.replace(/[. '’]/g, '').replace(',', '.')) : undefined,
  };
}

/** Degrees, or undefined. No coordinate reaches a thousand, so its one mark is always the decimal one. */
export function degreesOf(text) {
  const [, digits, side = ''] = text.match(/^([^°NSEW]{1,40}?) ?°? ?([NSEW])?$/) ?? [null, text];
  const value = readingsOf(digits.replace(',', '.')).point;
  return value && (side === 'S' || side === 'W') ? -Math.abs(value) : value;
}
