// In Queens, 115-24 is house 24 in the block after 115th Avenue, and the post office writes it as 11524.

/** "115-24" for "11524", or null for a number that can't have lost a hyphen. */
export const withBlock = (key) => (/^\d{3,5}\p{L}?$/u.test(key) ? key.replace(/\d\d\D?$/, '-$&') : null);

/** Elsewhere a hyphen marks a range, such as 10-12, which is not house 1012. Ranges are few, and share no first number. */
export function isNumberedByBlock(keys) {
  const blocks = keys.flatMap((key) => key.match(/^\d+(?=-\d\d)/) ?? []);
  return blocks.length > keys.length / 2 && new Set(blocks).size < blocks.length;
}
