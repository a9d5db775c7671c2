// The customer's page, at /t/{token}.
import '@fontsource/dm-sans/800.css';
import '@fontsource/inter/400.css';
import './styles/base.css';
import './styles/band.css';
import './styles/sheet.css';
import './styles/progress.css';
import './styles/map.css';
import { SECOND } from '@route-manager/core/time';
import { createAnnouncer } from './announcer.js';
import { part } from './dom.js';
import { followDelivery } from './feed.js';
import { showMap } from './map-panel.js';
import { render } from './render.js';
import { wordingOf } from './wording.js';

const TICK_MS = 5 * SECOND;

// `navigator.language` and the name of the device's time zone can be values that `Intl` refuses, so neither is used.
const habits = {
  hour12: new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  utcOffsetAt: (instant) => -new Date(instant).getTimezoneOffset(),
};
const announce = createAnnouncer();
let feed;

function show() {
  const wording = wordingOf(feed, delivery.now(), habits);
  render(wording);
  showMap(wording.map);
  const sentence = announce(wording, feed.view?.etaAt);
  if (sentence) part('announcer').textContent = sentence;
}

// Mail and chat programs take a sentence's full stop or bracket as part of a link.
const [token] = location.pathname.split('/')[2].match(/^[a-z\d]*/i);

const delivery = followDelivery(token, (next) => {
  feed = next;
  show();
});

part('retry').addEventListener('click', delivery.restart);
// Minutes to go and "last heard" move on between messages.
setInterval(() => feed && show(), TICK_MS);
