import { useRef } from 'react';
import { api } from '../../api/http.js';
import { orderChanges } from './order-values.js';

const isPinned = (body, placedBy) => placedBy === 'pin' && body.lat != null;

export const editOrder = (order, body, placedBy) =>
  api.patch(`/orders/${order.id}`, { ...orderChanges(order, body), pinned: isPinned(body, placedBy) });

// `crypto.randomUUID` is missing where the console is served over plain HTTP.
const randomId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
  );

/** Gives a function that adds one order, however often it is called. What changed since a lost reply is saved too. */
export function useNewOrder(givenId) {
  const tried = useRef(null);
  return async function addOrder(body, placedBy) {
    const id = tried.current ?? givenId ?? randomId();
    const isRepeat = tried.current !== null;
    tried.current = id;
    const order = await api.post('/orders', { ...body, id, pinned: isPinned(body, placedBy) });
    return isRepeat ? editOrder(order, body, placedBy) : order;
  };
}
