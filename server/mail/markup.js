import escapeHtml from 'escape-html';

class Markup extends String {}

function toMarkup(value) {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value instanceof Markup ? value : escapeHtml(value ?? '');
}

/** A template tag that escapes every value, apart from the results of other `markup` templates. */
export const markup = (strings, ...values) => new Markup(String.raw({ raw: strings }, ...values.map(toMarkup)));
