/** An address as the map's country writes it. */
export function labelOf(street, { number, town, postcode }, numberFirst) {
  const inOrder = (first, second) => (numberFirst ? [first, second] : [second, first]).filter(Boolean).join(' ');
  return [inOrder(number, street), inOrder(town, postcode)].filter(Boolean).join(', ');
}
