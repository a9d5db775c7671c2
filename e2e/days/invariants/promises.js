// 5. An action on one order breaks no other customer's promise unless the planner was told that it would.
import { expectThat } from '../fault.js';

export async function promisesAreKept({ world, views, before, edit, memory }) {
  const promises = memory.promises;
  memory.promises = new Map();
  for (const { id, status, etaAt } of views.listed.values()) {
    if (status !== 'Pending') continue;
    const stop = world.stops.get(id);
    memory.promises.set(id, (await views.detail(stop)).promise);
    const promise = promises?.get(id);
    const wasAt = before?.listed.get(id)?.etaAt;
    if (!edit || edit.order === stop.order || !promise || !etaAt || !wasAt) continue;

    // The time that the step itself took is not the planner's doing.
    const slackMs = Date.parse(views.at) - Date.parse(before.at);
    const isKept = (at, ms) =>
      Date.parse(at) >= Date.parse(promise.start) - ms && Date.parse(at) <= Date.parse(promise.end) + ms;
    // A reply's routes list every stop, so only a mention outside them warns of anything.
    const warnings = JSON.stringify({ ...edit.reply, routes: undefined });
    const wasTold = warnings.includes(stop.id) || warnings.includes(stop.order.id);
    const details = { changed: edit.order.name, broke: stop.order.name, promise, wasAt, etaAt };
    expectThat(
      !isKept(wasAt, 0) || isKept(etaAt, slackMs) || wasTold,
      'the planner is told of each promise that they break',
      details,
    );
  }
}
