// Each org's learned model, kept in memory until learning announces a new one.
import { NO_HISTORY } from '@route-manager/core/learned';
import { LRUCache } from 'lru-cache';
import { ownedBy } from '../db/owned.js';

const CACHED_MODELS = 500;

export function createModels({ bus, db }) {
  const models = new LRUCache({ max: CACHED_MODELS, memoMethod: (orgId) => loadModel(orgId) });

  async function loadModel(orgId) {
    try {
      return (await ownedBy(db, 'etaModels', orgId).select('model').executeTakeFirst())?.model ?? NO_HISTORY;
    } catch (error) {
      models.delete(orgId);
      throw error;
    }
  }

  bus.subscribe('model', ({ orgId }) => models.delete(orgId));
  bus.subscribe('resync', () => models.clear());
  return (orgId) => models.memo(orgId);
}
