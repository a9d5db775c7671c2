// Keeps one org from filling something that all orgs share.
import PQueue from 'p-queue';

/** Gives `inTurn(orgId, task)`, which runs at most `concurrency` of an org's tasks at a time. With no org it runs at once. */
export function createTurns(concurrency) {
  const queues = new Map();
  return (orgId, task) => {
    if (!orgId) return task();
    const queue = queues.get(orgId) ?? new PQueue({ concurrency }).on('idle', () => queues.delete(orgId));
    queues.set(orgId, queue);
    return queue.add(task);
  };
}
