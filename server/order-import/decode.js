// Turns a file's bytes into text.
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ENCODINGS } from './encodings.js';

const UNICODE = ['ascii', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32', 'utf-32-le', 'utf-32-be'];
const includeEncodings = [...Object.keys(ENCODINGS), ...UNICODE];

// The whole file is read, since its only accent may be in its last row.
const detect = (bytes) => chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length, compatNames: false });

/** Gives `{ text, assumption }`, or null for bytes that are no text. One name is too little to tell code pages apart. */
export function decode(bytes, chosen) {
  const value = chosen ?? detect(bytes).encoding?.replace('-sig', '');
  if (!value) return null;
  const text = iconv.decode(bytes, value);
  if (!chosen && /^(ascii|utf)/.test(value)) return { text };
  const message = `The file was read as ${ENCODINGS[value]}. If accents look wrong, choose another encoding.`;
  const choices = Object.entries(ENCODINGS).map(([name, label]) => ({ value: name, label }));
  return { text, assumption: { option: 'encoding', label: 'Encoding', value, message, choices } };
}
