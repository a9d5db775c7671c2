// Digits with the spaces, brackets, dots and dashes that group them. A slash may follow an area code, and otherwise
// begins a second number.
const NUMBER = /(?:\+\s?)?\(?(?:\d{2,5}\s?\/\s?)?\d(?:[\s().\u2010-\u2015-]{0,3}\d){4,}/;
const EXTENSION = /^[\s,]*(?:x|ext\.?|extension|#)\s*(\d+)/i;

/** The link that dials the first number in `text`, which is as someone typed it. Null when it holds none. */
export function callUrl(text) {
  const found = NUMBER.exec((text ?? '').replace('(+', '+('));
  if (!found) return null;
  // In "+44 (0)20 …" the zero is for callers who leave out the country.
  const digits = found[0].replace(/^(\+.+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  const extension = EXTENSION.exec(found.input.slice(found.index + found[0].length))?.[1];
  return `tel:${digits}${extension ? `,${extension}` : ''}`;
}
