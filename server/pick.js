export function pick(source, fields) {
  const picked = {};
  for (const field of fields) picked[field] = source[field];
  return picked;
}
