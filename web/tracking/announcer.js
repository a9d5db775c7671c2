// Decides what a screen reader is last: a new state, a new notice, or an estimate that has really moved.
import { MINUTE } from '@route-manager/core/time';

const WORTH_SAYING_MS = 5 * MINUTE;

/** Returns a function of each new wording and ETA that gives the sentence to announce, or null. */
export function createAnnouncer() {
  let last = null;
  return ({ state, hero, notices }, etaAt) => {
    const titles = notices.map(({ title }) => title);
    const news = {
      situation: [state, hero.label, hero.settled && hero.headline, ...titles].join(),
      eta: Date.parse(etaAt),
    };
    const first = !last;
    if (last?.situation === news.situation && !(Math.abs(news.eta - last.eta) >= WORTH_SAYING_MS)) return null;
    last = news;
    // The reader is about to read the page itself.
    if (first) return null;
    return [...titles, hero.label, hero.headline, hero.caption].filter(Boolean).join('. ');
  };
}
