// The fixed wording of the update emails. Each gives the end of its `subject`, the band's `heading`, `headline` and
// `caption`, and the `sentences` of its body.
import { handoverInWords, itemsInWords, missInWords } from '@route-manager/core/delivery-words';

const when = ({ clock, view }) => view.closedAt && `${clock.date(view.closedAt)} at ${clock.time(view.closedAt)}`;

const atEarlierAddress = ({ view }) =>
  view.earlierAddress && `That was at the earlier address, ${view.earlierAddress}.`;

const theMiss = (facts) => [
  facts.view.reason && `We couldn't deliver your order on ${when(facts)}.`,
  atEarlierAddress(facts),
  missInWords(facts.view),
];

const newTime = ({ coming }, subject, heading, ...sentences) => ({
  ...{ subject, heading, headline: coming.headline ?? 'No time yet', caption: coming.caption },
  sentences: [
    ...sentences,
    coming.inSentence
      ? `We now expect to reach you on ${coming.date}, ${coming.inSentence}.`
      : `We can't give you a time yet for ${coming.date}. We'll email you when we know more.`,
  ],
});

const promisedBefore = ({ clock, before }) =>
  before.promise && `We had promised ${clock.window(before.promise).replace(' – ', ' to ')}.`;

export const UPDATES = {
  cancelled: () => ({
    subject: 'has been cancelled',
    heading: 'Your delivery',
    headline: 'Cancelled',
    sentences: ["This delivery has been cancelled, so there's no need to wait for it."],
  }),

  missed: (facts) => ({
    subject: 'needs a new date',
    heading: facts.view.reason ? "We couldn't deliver" : 'Your delivery',
    headline: 'New date needed',
    caption: when(facts),
    sentences: [...theMiss(facts), "We'll email you when there is a new date."],
  }),

  moved(facts) {
    const { clock, coming, before, view } = facts;
    const isNewDate = clock.date(before.window.start) !== coming.date;
    const subject = isNewDate ? `is now coming on ${coming.date}` : 'has a new time';
    const why =
      view.reason && !before.ending ? theMiss(facts) : [`Your delivery has a new ${isNewDate ? 'date' : 'time'}.`];
    if (!isNewDate) return newTime(facts, subject, 'New delivery time', ...why);
    return { ...newTime(facts, subject, 'New delivery date', ...why), headline: coming.date, caption: coming.headline };
  },

  back: (facts) => newTime(facts, 'is coming after all', 'Coming after all', 'Your delivery is going ahead after all.'),

  late: (facts) =>
    newTime(facts, 'is running late', 'Running late', "Sorry, we're running late.", promisedBefore(facts)),

  early: (facts) =>
    newTime(
      facts,
      'is coming earlier',
      'Coming earlier',
      "We'll be with you earlier than we said.",
      promisedBefore(facts),
    ),

  address: (facts) =>
    newTime(facts, 'has a new address', 'New address', `We'll bring it to ${facts.view.destination.address}.`),

  delivered(facts) {
    const { handover, items, earlierAddress } = facts.view;
    return {
      subject: `has been delivered${items ? ' in part' : ''}${earlierAddress ? ' to its earlier address' : ''}`,
      heading: handover ? handoverInWords(facts.view) : 'Your order',
      headline: items ? 'Delivered in part' : 'Delivered',
      caption: when(facts),
      sentences: [
        facts.view.closedAt ? `We delivered on ${when(facts)}.` : 'Your order has been delivered already.',
        atEarlierAddress(facts),
        handover && `${[handoverInWords(facts.view), handover.detail?.replace(/\.$/, '')].filter(Boolean).join(': ')}.`,
        items && `${itemsInWords(items)}. Please contact us about the rest.`,
      ],
    };
  },
};
