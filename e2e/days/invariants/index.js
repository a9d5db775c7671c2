// What must hold after every step. Each check takes the day, and compares `day.views` and the phones with `day.world`.
import { boardsAgree } from './boards.js';
import { customersAgree } from './customers.js';
import { emailsAreTrue } from './emails.js';
import { everyOrderIsOnOneList } from './lists.js';
import { vansHaveTheirParcels } from './parcels.js';
import { phonesAgree } from './phones.js';
import { promisesAreKept } from './promises.js';
import { replansCanBeDriven } from './replans.js';
import { savedWorkIsKept } from './saved.js';
import { visitsNeverChange } from './visits.js';

export const INVARIANTS = {
  1: [vansHaveTheirParcels],
  2: [everyOrderIsOnOneList, replansCanBeDriven],
  3: [visitsNeverChange],
  4: [boardsAgree, phonesAgree, customersAgree],
  5: [promisesAreKept],
  6: [emailsAreTrue],
  7: [savedWorkIsKept],
};

/** Those that the product is held to. `bench:sync -- simulation --invariants 6` tries the other. */
export const SWITCHED_ON = [1, 2, 3, 4, 5, 7];
