export const count = (n, noun) => `${n} ${noun}${n === 1 ? '' : 's'}`;

/** "A, B and 3 more": at most `most` names. */
export function someOf(names, most) {
  const shown = names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown[0];
}
