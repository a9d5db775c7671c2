// An upload is judged by its bytes, never by its name or declared type.
import fs from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { Refusal } from '../util/errors.js';

const PICTURES = { jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp' };
const ACCEPTED = {
  photo: PICTURES,
  signature: { ...PICTURES, svg: 'image/svg+xml' },
  voice: {
    m4a: 'audio/mp4',
    mp4: 'audio/mp4',
    webm: 'audio/webm',
    ogg: 'audio/ogg',
    opus: 'audio/ogg',
    mp3: 'audio/mpeg',
    aac: 'audio/aac',
    wav: 'audio/wav',
  },
};

// Shapes and their plain attributes: no script, link, style, entity or text can be among them.
const DRAWING_TAG =
  /^\/?(svg|g|path|polyline|rect|circle|line)(\s+(?!on|href|style)[a-z][a-z0-9-]*=("[^"<>&]*"|'[^'<>&]*')){0,30}\s*\/?>\s*$/i;

function isPlainDrawing(bytes) {
  const [before, ...tags] = bytes
    .toString()
    .replace(/^<\?xml [^<>]*>/, '')
    .split('<');
  return before.trim() === '' && /^svg\s/.test(tags[0] ?? '') && tags.every((tag) => DRAWING_TAG.test(tag));
}

/** The content type to store for a proof's file. Refuses a file that is not what its kind needs. */
export async function contentTypeOf(kind, file) {
  const contentType = ACCEPTED[kind][(await fileTypeFromFile(file))?.ext];
  if (contentType) return contentType;
  if (kind === 'signature' && isPlainDrawing(await fs.readFile(file))) return ACCEPTED.signature.svg;
  const formats = Object.keys(ACCEPTED[kind]).join(', ');
  throw new Refusal(415, 'wrong_file_type', `The file is not a ${kind}. It must be one of: ${formats}.`);
}
