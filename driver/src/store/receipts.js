// Notices that the server has been restored from a backup. Each request names the last few items that the server
// acknowledged, and a server that lacks one refuses it, so no new work ever overtakes work that must be sent again.
import { Failure } from '../services/failure.js';

// Replies on two lanes, and repeats, do not come in just the order that the server stored them.
const NAMED = 6;

/** `onWentBack()` is awaited, and the refused request then counts as unanswered. */
export function createReceipts({ rows, owner, signal, inBackground }, { request, onWentBack }) {
  const saved = rows.record(`receipts/${owner}`, { defaults: { ids: [] }, signal });
  const ids = () => saved.get().ids;
  const save = (all) => inBackground(saved.force({ ids: [...new Set(all)].slice(-NAMED) }));

  return {
    load: saved.load,
    ids,
    add: (id) => save([...ids().filter((other) => other !== id), id]),
    /** Once the server has been asked about `asked`, names those that it `has` in their place. */
    renew: (asked, has) => save([...has, ...ids().filter((id) => !asked.includes(id))]),

    async request({ unchecked, ...options }) {
      try {
        return await request({ ...options, acknowledged: (!unchecked && ids().join()) || undefined });
      } catch (error) {
        if (error.code !== 'server_went_back') throw error;
        await onWentBack();
        throw new Failure('unreachable');
      }
    },
  };
}
