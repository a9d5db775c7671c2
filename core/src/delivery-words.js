// How a delivery went, in its customer's terms. The page and the emails say the same, from the customer's view.
import { callUrl } from './call-url.js';
import { MINUTE } from './time.js';

// None names the driver, since the office can record a miss too.
const MISSES = {
  nobody_home: 'Nobody answered the door.',
  no_access: "We couldn't get access.",
  wrong_address: "We couldn't find you at the address that we had.",
  refused: 'The delivery was turned down at the door.',
  damaged: 'Your order was found to be damaged.',
  missing_parcel: "Your order wasn't on the van.",
  out_of_time: 'We ran out of time.',
  other: "The delivery couldn't be completed.",
};

const LEFT_WITH = {
  customer: 'Handed to you',
  someone_else: 'Handed to someone at your address',
  neighbour: 'Left with a neighbour',
  reception: 'Left at reception',
  safe_place: 'Left in a safe place',
};

/** With no reason, the day was closed without word from the driver, whose phone may yet report a delivery. */
export const missInWords = ({ reason }) => MISSES[reason] ?? 'We have no record that it was delivered.';

/** At an address that the order no longer has, whoever took the parcel may not have been the customer. */
export const handoverInWords = ({ handover: { to }, earlierAddress }) =>
  earlierAddress && ['customer', 'someone_else'].includes(to) ? 'Handed to someone there' : LEFT_WITH[to];

export const itemsInWords = ({ delivered, ordered }) =>
  `${delivered} of ${ordered} ${ordered === 1 ? 'item' : 'items'} delivered`;

/** The estimate as `{ start, end }`. A range of a minute or two would claim too much, so it becomes one rough time. */
export function estimateOf({ etaAt, etaRange }) {
  const isRange = etaRange && Date.parse(etaRange.to) - Date.parse(etaRange.from) > 2 * MINUTE;
  return isRange ? { start: etaRange.from, end: etaRange.to } : { start: etaAt, end: etaAt };
}

export const spanInWords = (clock, span) => `${span.start === span.end ? 'About ' : ''}${clock.window(span)}`;

/** The promise, and the window beside it unless they are the same, each as `[name, { start, end }]`. */
export function windowsOf({ promise, window, newWindow }) {
  if (newWindow) return [['New delivery window', newWindow]];
  const isSame = promise?.start === window.start && promise.end === window.end;
  return [
    promise && ['Promised window', promise],
    !isSame && [promise ? 'Booked window' : 'Delivery window', window],
  ].filter(Boolean);
}

/** The org's phone and email, each as `{ kind, text, href }`. A number that can't be dialled has no `href`. */
export function contactsOf({ phone, email }) {
  return [
    phone && { kind: 'phone', text: phone, href: callUrl(phone) },
    email && { kind: 'email', text: email, href: `mailto:${encodeURIComponent(email).replace('%40', '@')}` },
  ].filter(Boolean);
}
