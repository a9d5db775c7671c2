// 6. No email is false when it is sent, none is overtaken by an older one, and an action that is undone sends none.
import { expectThat } from '../fault.js';
import { arrived, endOf, housesIn } from '../world.js';
import { newsIn } from './customers.js';

/** What is so of an order after a step. An email that went during the step may rest on this, or on what was so before. */
async function factsOf({ world, views }, order) {
  const end = endOf(world, order);
  const needsDate = (await views.needingDate()).some(({ id }) => id === order.id);
  // A mistaken check-in is not shown to the customer as a miss.
  const isOwed = [...views.listed.values()].some((stop) => stop.order.id === order.id && stop.state === 'owed');
  return { ...order.fields, ending: end ?? (needsDate && !isOwed ? 'missed' : null) };
}

function isTrueOf(email, { ending, address, customerEmail }) {
  const news = newsIn(email);
  if (email.to !== customerEmail) return false;
  if (['delivered', 'cancelled', 'missed'].includes(news)) return news === ending;
  return !ending && email.text.includes(address);
}

export async function emailsAreTrue(day) {
  const { world, stage, memory } = day;
  const { read, facts } = (memory.emails ??= { read: 0, facts: new Map() });
  const { messages } = stage.mailer;
  for (const order of world.orders) {
    const isTheirs = ({ text }) => text.includes(order.fields.customerName);
    const now = await factsOf(day, order);
    let possible = [facts.get(order) ?? now, now];
    for (const email of messages.slice(read).filter(isTheirs)) {
      const about = { order: order.name, subject: email.subject, houses: housesIn(email.text), ending: now.ending };
      // A phone's backlog passes through states that no step ends in.
      const isBacklog =
        arrived(world, ({ stop, arrivedAt }) => stop?.order === order && arrivedAt > day.before?.at).length > 2;
      expectThat(
        isBacklog || [facts.get(order) ?? now, now].some((each) => isTrueOf(email, each)),
        'an email is true when it is sent',
        about,
      );
      expectThat(
        isBacklog || possible.some((each) => isTrueOf(email, each)),
        'no email is overtaken by an older one',
        about,
      );
      if (!isTrueOf(email, possible[0])) possible = [now];

      const earlier = messages.slice(0, messages.indexOf(email)).filter(({ to }) => to === email.to);
      expectThat(!earlier.some(({ messageId }) => messageId === email.messageId), 'no email is sent twice', about);
      const saysNothingNew =
        newsIn(email) === 'address' && earlier.findLast((each) => newsIn(each) !== 'next')?.text.includes(now.address);
      expectThat(!(order.undoneAt && saysNothingNew), 'an action that is undone sends no email', about);
    }
    facts.set(order, now);
  }
  memory.emails.read = messages.length;
}
