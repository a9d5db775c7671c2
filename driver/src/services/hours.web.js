// A browser loads its locale data to answer this, which delays every opening of the app. So the answer is kept, and
// renewed whenever the app is left.
import { phoneUses12Hours } from '../utils/format';

const KEY = `uses-12-hours/${navigator.language}`;

function renew() {
  const answer = String(phoneUses12Hours());
  try {
    localStorage.setItem(KEY, answer);
  } catch (error) {
    // With no room to keep it, the next opening asks again.
    if (error.name !== 'QuotaExceededError') throw error;
  }
  return answer;
}

export const PHONE_USES_12_HOURS = (localStorage.getItem(KEY) ?? renew()) === 'true';
document.addEventListener('visibilitychange', () => document.hidden && renew());
