import { diskFault } from '../util/disk.js';
import { refusal } from '../util/errors.js';

/** For `catch`: logs why the file store failed, and tells the caller to try again. */
export const storeDown = (log) => (error) => {
  log.error({ err: error }, 'The file store failed');
  const cause = diskFault(error);
  throw cause ? refusal.storage(cause) : refusal.unavailable('The file store');
};
