// An upload is judged by its bytes, never by its name or declared type.
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../errors.js';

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
export async function contentTypeOf(kind, bytes) {
  const format = kind === 'signature' && isPlainDrawing(bytes) ? 'svg' : (await fileTypeFromBuffer(bytes))?.ext;
  const contentType = ACCEPTED[kind][format];
  if (contentType) return contentType;
  const formats = Object.keys(ACCEPTED[kind]).join(', ');
  throw new Refusal(415, 'wrong_file_type', `The file is not a ${kind}. It must be one of: ${formats}.`);
}
