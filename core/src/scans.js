/** A 12-digit UPC is the same barcode as its 13-digit form with a leading zero, and readers give either. */
export function barcodeKey(code) {
  const text = code.trim();
  return /^\d{12}$/.test(text) ? `0${text}` : text;
}

/** Sorts scanned codes against the expected ones. A code that is listed twice needs two scans. */
export function matchScans(expected, scanned) {
  const missing = [...expected];
  const matched = [];
  const unexpected = [];
  for (const code of scanned) {
    const key = barcodeKey(code);
    const index = missing.findIndex((item) => barcodeKey(item) === key);
    if (index >= 0) matched.push(...missing.splice(index, 1));
    else if (!isExpected(expected, code) && !isExpected(unexpected, code)) unexpected.push(code);
  }
  return { matched, unexpected, missing };
}

export function isExpected(expected, code) {
  const key = barcodeKey(code);
  return expected.some((item) => barcodeKey(item) === key);
}

/** The codes that stand after a visit's `scan` and `unscan` events, which are in order. */
export const scannedCodes = (events) =>
  events.reduce((codes, { type, code }) => {
    if (type === 'scan') return [...codes, code];
    return type === 'unscan' ? codes.filter((other) => other !== code) : codes;
  }, []);

/** Scanning is optional, so a stop with no scans has no mismatch. */
export function hasScanMismatch(expected, scanned) {
  const { unexpected, missing } = matchScans(expected, scanned);
  return scanned.length > 0 && unexpected.length + missing.length > 0;
}
