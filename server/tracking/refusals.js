import { Refusal } from '../util/errors.js';

/** Says the same for a link that is past its time or was replaced, and for an org that has switched links off. */
export const linkExpired = () => new Refusal(410, 'link_expired', 'Link expired.');
