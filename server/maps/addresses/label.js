// An address as the map's country writes it.
const NUMBER_FIRST = 'AU CA FR GB GG HK IE IL IM IN JE KE LK LU MA MC MY NG NZ PH PK PR SG TH US VN ZA'.split(' ');

export const isNumberFirst = (country) => NUMBER_FIRST.includes(country);

export function labelOf(street, { number, town, postcodes = '[]' }, country) {
  const inOrder = (...two) => (isNumberFirst(country) ? two : two.reverse()).filter(Boolean).join(' ');
  return [inOrder(number, street), inOrder(town, JSON.parse(postcodes)[0])].filter(Boolean).join(', ');
}
