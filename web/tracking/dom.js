import * as icons from './icons.js';

export const part = (id) => document.getElementById(id);

/** Children that are strings become text, never markup. */
export function element(tag, className, ...children) {
  const made = document.createElement(tag);
  if (className) made.className = className;
  made.append(...children.filter(Boolean));
  return made;
}

const SVGS = new Map(Object.entries(icons).map(([name, text]) => [name, text.slice(text.indexOf('<svg'))]));

export function icon(name) {
  return Object.assign(element('span', 'icon'), { ariaHidden: 'true', innerHTML: SVGS.get(name) });
}

const drawn = new WeakMap();

/** Redraws a part only when its data has changed, so that a selection or a screen reader's place survives the rest. */
export function draw(id, data, children = (text) => [text]) {
  const target = part(id);
  const key = JSON.stringify(data ?? null);
  if (drawn.get(target) === key) return;
  drawn.set(target, key);
  target.hidden = !data || data.length === 0;
  target.replaceChildren(...(target.hidden ? [] : children(data)));
}
