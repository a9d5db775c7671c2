// Between what fields hold and what the server takes.

/** A number field holds text while it is empty or ends in a point or a zero. */
export const typedNumber = (value) => (value === '' ? '' : Number(value));

/** The form's values for a place. `placedBy` says where its position came from. */
export const placeValues = ({ address, lat, lng } = {}) => ({
  address: address ?? '',
  lat: lat ?? '',
  lng: lng ?? '',
  placedBy: lat == null ? 'none' : 'saved',
});

export const typedPosition = ({ lat, lng }) => ({ lat: typedNumber(lat), lng: typedNumber(lng) });

export const requirePin = ({ lat, lng }) =>
  lat === '' && lng === ''
    ? { address: 'Choose a suggestion, or click the map to drop a pin.', lat: null, lng: null }
    : {};

/** A street's suggestion has no house number, so the one that was typed is put back, on the side where it stood. */
export function withTypedNumber(label, typed) {
  const words = typed.split(',')[0].trim().split(/\s+/);
  const isInLabel = (word) =>
    label
      .toLowerCase()
      .split(/[\s,]+/)
      .some((part) => part.startsWith(word.toLowerCase()));
  const number = words.find((word) => /^\d/.test(word) && !isInLabel(word));
  if (!number) return label;
  const [street, ...town] = label.split(',');
  return [number === words[0] ? `${number} ${street}` : `${street} ${number}`, ...town].join(',');
}
