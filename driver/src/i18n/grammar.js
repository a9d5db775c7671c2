export const count = (n, noun) => `${n} ${noun}${n === 1 ? '' : 's'}`;

/** "A, B and 3 more": at most `most` names. */
export function someOf(names, most) {
  const shown = names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown[0];
}

export const minutes = (n) => `${n} min`;

export function duration(length) {
  const whole = Math.round(length);
  return whole < 60 ? minutes(whole) : `${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, '0')}`;
}

/** "stop 3" or "stops 3, 4 and 2 more". */
export const stopsNumbered = (numbers) => `${numbers.length === 1 ? 'stop' : 'stops'} ${someOf(numbers, 6)}`;
