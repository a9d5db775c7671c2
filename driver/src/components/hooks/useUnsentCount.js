import { useOutbox } from '../../store';

/** Everything that has not reached the server: waiting, or refused. */
export const useUnsentCount = () => useOutbox(({ pending, refused }) => pending + refused.length);
