// Small helpers for lists and objects.

export const sum = (items, valueOf = Number) => items.reduce((total, item) => total + valueOf(item), 0);

export function pick(source, fields) {
  const picked = {};
  for (const field of fields) picked[field] = source[field];
  return picked;
}

/** `Map.groupBy`, which Node.js 20 lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
