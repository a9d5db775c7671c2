// The session outlives a reload and is shared by this browser's tabs. When the server ends it, the token is dropped and
// the user is kept, so that the screen and whatever was typed on it wait behind the sign-in form.
import { createCell } from '../utils/cell.js';

/** What this browser keeps under this prefix goes when its user signs out, or another signs in. */
export const STORED = 'route-manager.console.';
const KEY = `${STORED}session`;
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
  if (session.get()?.user.id !== next?.user.id) {
    for (const key of Object.keys(localStorage)) if (key.startsWith(STORED)) localStorage.removeItem(key);
  }
  localStorage.setItem(KEY, JSON.stringify(next));
  adopt(next);
}

export function expireSession(token) {
  if (token === session.get()?.token) keepSession({ ...session.get(), token: null });
}

addEventListener('storage', (event) => event.key === KEY && adopt(stored()));
