// Puts a wording on the page.
import { draw, element, icon, part } from './dom.js';

function row({ tone = '', title, text, ...words }) {
  const lines = element('div', '', element('strong', '', title), text && element('p', '', text));
  return element('div', `row card ${tone}`, icon(words.icon), lines);
}

const notice = (words) => row({ ...words, tone: 'warning' });

function step({ name, standing, ...words }) {
  const item = element('li', standing, element('span', 'node', icon(words.icon)), name);
  if (standing === 'current') item.setAttribute('aria-current', 'step');
  if (standing === 'done') item.append(element('span', 'unseen', ', done'));
  return item;
}

const fact = ({ name, value, ...words }) =>
  element('div', '', element('dt', '', icon(words.icon), name), element('dd', '', value));

const contact = ({ kind, text, href }) =>
  Object.assign(element(href ? 'a' : 'p', 'button', icon(kind), element('span', '', text)), href && { href });

/** Sets "am", "pm" and "min" smaller, so that the digits lead and a range fits a narrow phone. */
const headline = (text) =>
  text.split(/( (?:am|pm|min)\b)/).map((piece, i) => (i % 2 === 0 ? piece : element('small', '', piece)));

const each = (make) => (items) => items.map(make);

export function render(wording) {
  const { state, org, signal, hero, title, notices, steps, rows, record, contacts, footnote, canRetry } = wording;
  document.title = title;
  part('page').dataset.state = state;
  part('page').removeAttribute('aria-busy');
  part('page').classList.toggle('counting', Boolean(hero.countdown));
  part('signal').dataset.signal = signal;
  part('retry').hidden = !canRetry;

  draw('org', org ?? 'Delivery tracking');
  draw('signal', signal);
  draw('emblem', hero.icon, (name) => [icon(name)]);
  draw('label', hero.label);
  draw('headline', hero.headline, headline);
  draw('caption', hero.caption);
  draw('notices', notices, each(notice));
  draw('progress', steps, each(step));
  draw('rows', rows, each(row));
  draw('record', record, each(fact));
  draw('contacts', contacts, each(contact));
  draw('footnote', footnote);
}
