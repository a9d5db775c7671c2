// When a scanned or typed code is one that an order lists. A label's printed number, what a reader reports and what a
// driver types can all differ, so each is brought to one key. Part of a number never matches.

const SEPARATOR = '\u001d';
// What a reader puts in front to name the symbology, such as `]C1` for GS1-128.
const SYMBOLOGY = /^\][a-z][\da-z](?=.)/is;
const BRACKETED_FIELD = /\((\d{2,4})\)/g;
// A postal barcode begins with 420 and a ZIP code, which its printed number lacks. Some readers drop the separator.
const ROUTING = new RegExp(`^420(?:\\d{9}|\\d{5})(?:${SEPARATOR}(?=.)|(?=9[1-5](?:\\d{20}|\\d{24})$))`);

function hasCheckDigit(digits) {
  const sum = [...digits].reverse().reduce((total, digit, i) => total + digit * (i % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** The UPC-A that an 8-digit UPC-E stands for. Its last data digit says where the zeros were left out. */
function expandUpcE(code) {
  const rule = Number(code[6]);
  if (rule <= 2) return `${code.slice(0, 3)}${rule}0000${code.slice(3, 6)}${code[7]}`;
  if (rule <= 4) return `${code.slice(0, rule + 1)}00000${code.slice(rule + 1, 6)}${code[7]}`;
  return `${code.slice(0, 6)}0000${rule}${code[7]}`;
}

/** A valid UPC or EAN in its 14-digit form. Any other code keeps its leading zeros. */
function asGtin(code) {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return code;
  const forms = /^[01]\d{7}$/.test(code) ? [expandUpcE(code), code] : [code];
  return forms.find(hasCheckDigit)?.padStart(14, '0') ?? code;
}

/** A code without the symbology's name and the separators, which mean nothing to whoever reads it on a screen. */
export const asPrinted = (code) => code.trim().replace(SYMBOLOGY, '').replaceAll(SEPARATOR, ' ').trim();

function exactKey(code) {
  const bare = code.trim().replace(SYMBOLOGY, '');
  const fields = /^\(\d{2,4}\)/.test(bare) ? bare.replace(BRACKETED_FIELD, `${SEPARATOR}$1`) : bare;
  const routed = fields.startsWith(SEPARATOR) ? fields.slice(1) : fields;
  return asGtin(routed.replace(ROUTING, '').replaceAll(SEPARATOR, ''));
}

/** The same for every way of writing one code, in any case and grouping, and with or without Code 39's stars. */
export const barcodeKey = (code) =>
  exactKey(
    code
      .replace(/\s/g, '')
      .toUpperCase()
      .replace(/^\*(.+)\*$/, '$1'),
  );

/**
 * Gives a function from a code to the indexes of the expected codes that it is, the same array each time. Case and
 * spaces count only where they tell two of them apart.
 */
function finderOf(expected) {
  const alike = new Map();
  expected.forEach((code, index) => {
    const [loose, exact] = [barcodeKey(code), exactKey(code)];
    if (!alike.has(loose)) alike.set(loose, new Map());
    const forms = alike.get(loose);
    if (!forms.has(exact)) forms.set(exact, []);
    forms.get(exact).push(index);
  });
  return (code) => {
    const forms = alike.get(barcodeKey(code));
    return forms?.size === 1 ? [...forms.values()][0] : forms?.get(exactKey(code));
  };
}

/** The indexes of the expected codes that were `found`, in the order scanned, and the `unexpected` codes, once each. */
function tally(expected, scanned) {
  const find = scanned.length > 0 && finderOf(expected);
  const found = new Set();
  const strangers = new Map();
  for (const code of scanned) {
    const indexes = find(code);
    if (indexes?.length > 0) found.add(indexes.shift());
    else if (!indexes && !strangers.has(barcodeKey(code))) strangers.set(barcodeKey(code), code);
  }
  return { found, unexpected: [...strangers.values()] };
}

/** Sorts scanned codes against the expected ones. A code that is listed twice needs two scans. */
export function matchScans(expected, scanned) {
  const { found, unexpected } = tally(expected, scanned);
  const missing = expected.filter((_, index) => !found.has(index));
  return { matched: [...found].map((index) => expected[index]), unexpected, missing };
}

export const isExpected = (expected, code) => Boolean(finderOf(expected)(code));

const parcelsOf = (stops) => stops.flatMap((stop) => stop.order.barcodes.map((code) => ({ stop, code })));
const codesOf = (parcels) => parcels.map(({ code }) => code);

/** `matchScans` over several stops, such as a van's load. What is matched or missing is a `{ stop, code }`. */
export function matchParcels(stops, scanned) {
  const parcels = parcelsOf(stops);
  const { found, unexpected } = tally(codesOf(parcels), scanned);
  const missing = parcels.filter((_, index) => !found.has(index));
  return { matched: [...found].map((index) => parcels[index]), unexpected, missing };
}

/** The first of `stops` whose order lists the code. */
export const stopExpecting = (stops, code) => matchParcels(stops, [code]).matched[0]?.stop;

/** The codes that stand after a visit's or a load check's events, which are in order. */
export const scannedCodes = (events) =>
  events.reduce((codes, { type, code }) => {
    if (type === 'scan' || type === 'load') return [...codes, code];
    return type === 'unscan' ? codes.filter((other) => other !== code) : codes;
  }, []);

/** Scanning is optional, so a stop with no scans has no mismatch. */
export function hasScanMismatch(expected, scanned) {
  if (scanned.length === 0) return false;
  const { unexpected, missing } = matchScans(expected, scanned);
  return unexpected.length + missing.length > 0;
}
