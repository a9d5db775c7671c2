// Saves a row that waits for a pin, and with it the other waiting rows at that building.
import { useState } from 'react';
import { api } from '../../api/http.js';
import { Notice } from '../../components/Notice.jsx';
import { countOf } from '../../utils/format.js';
import { OrderDialog } from '../orders/OrderDialog.jsx';
import { useNewOrder } from '../orders/save-order.js';
import { useWaitingRows } from './waiting-rows.js';

const sameText = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** `onSaved` gets the new orders. */
export function PinDialog({ row, onSaved, onClose }) {
  const waiting = useWaitingRows();
  const { id, ...order } = row.order;
  const addOrder = useNewOrder(id);
  const [others] = useState(() =>
    waiting.rows.filter((other) => other.order.id !== id && sameText.compare(other.building, row.building) === 0),
  );

  async function save(body, { placedBy }) {
    const first = await addOrder(body, placedBy);
    // Another address was typed for this order alone, and says nothing of where the others are.
    const isSameBuilding = first.address === order.address;
    const { lat, lng } = first;
    const saved = [first];
    for (const other of isSameBuilding ? others : []) {
      saved.push(await api.post('/orders', { ...other.order, lat, lng, pinned: placedBy === 'pin' }));
    }
    waiting.remove(saved.map((each) => each.id));
    return saved;
  }

  const lines = others.map(({ line }) => line).join(', ');
  return (
    <OrderDialog
      title={`Drop a pin for line ${row.line}`}
      order={order}
      save={save}
      onSaved={onSaved}
      onClose={onClose}
    >
      {others.length > 0 && (
        <Notice>
          The pin will also place {countOf(others.length, 'other row')} at this address (line {lines}).
        </Notice>
      )}
    </OrderDialog>
  );
}
