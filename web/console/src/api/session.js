// The session outlives a reload and is shared by this browser's tabs. When the server ends it, the token is dropped and
// the user is kept, so that the screen and whatever was typed on it wait behind the sign-in form.
import { createCell } from '../utils/cell.js';

const KEY = 'route-manager.console.session';
const stored = () => JSON.parse(localStorage.getItem(KEY));

/** `{ token, user }`, or null when nobody is signed in. */
export const session = createCell(stored());

function adopt(next) {
  const before = session.get();
  // Starting afresh leaves nothing of one user's data for the next.
  if (before && before.user.id !== next?.user.id) location.assign(import.meta.env.BASE_URL);
  else session.set(next);
}

export function keepSession(next) {
  localStorage.setItem(KEY, JSON.stringify(next));
  adopt(next);
}

export function expireSession(token) {
  if (token === session.get()?.token) keepSession({ ...session.get(), token: null });
}

addEventListener('storage', (event) => event.key === KEY && adopt(stored()));
