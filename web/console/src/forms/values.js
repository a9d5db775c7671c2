// Between what fields hold and what the server takes.
import { degreesOf, readingsOf } from '@route-manager/core/written-numbers';

// Each gives a number, '' for an empty field, or `{ problem }`, which every rule refuses and the form shows at its field.
const numberReader = (read) => (value) => {
  const text = String(value).trim();
  return text && (read(text) ?? { problem: `must be a number, but is “${text}”` });
};

/** Either decimal mark is taken, and 1.125 means what the console means by it. "1,200" and "1.200" are asked about. */
export const typedNumber = numberReader((text) => {
  const { point, comma = point } = readingsOf(text);
  if (point === undefined || point === comma || text === String(point)) return point ?? comma;
  return { problem: `could be ${Math.max(point, comma)} or ${Math.min(point, comma)}. Type the one that you mean` };
});

export const typedDegrees = numberReader(degreesOf);

/** The fields of `after` that differ from `before`. Sending only these lets a colleague's edit of another one stand. */
export function changedFields(before, after, together = []) {
  const differs = (field) => JSON.stringify(after[field]) !== JSON.stringify(before[field]);
  const isSent = (field) => (together.find((fields) => fields.includes(field)) ?? [field]).some(differs);
  return Object.fromEntries(Object.entries(after).filter(([field]) => isSent(field)));
}

/** The form's values for a place. `placedBy` says where its position came from. */
export const placeValues = ({ address, lat, lng } = {}) => ({
  address: address ?? '',
  lat: lat ?? '',
  lng: lng ?? '',
  placedBy: lat == null ? 'none' : 'saved',
});

export const typedPosition = ({ lat, lng }) => ({ lat: typedDegrees(lat), lng: typedDegrees(lng) });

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
