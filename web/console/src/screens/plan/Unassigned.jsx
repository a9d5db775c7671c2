import { Text } from '@mantine/core';
import { createOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useClock } from '../../api/queries.js';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { ShortList, StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { formatNumber } from '../../utils/format.js';
import { OrderDialog } from '../orders/OrderDialog.jsx';
import { InsertDialog } from './InsertDialog.jsx';

const WAITING = { title: 'Waiting to be planned', tone: 'neutral', atFirst: 30 };

/** Orders that are on no route, each with any `message` that says why. `isFresh` is for a date with no routes yet. */
export function Unassigned({ date, items, count, isFresh, isLocked }) {
  const clock = useClock();
  const [editing, setEditing] = useState(null);
  const [inserting, setInserting] = useState(null);

  const row = ({ order, message }) => (
    <li key={order.id}>
      <div className={classes.row}>
        <StopLine order={order} time={`Load ${formatNumber(order.load)}`} window={clock.window(order, date)} />
        <IconPress icon={createOutline} label={`Edit ${order.customerName}`} onClick={() => setEditing(order)} />
        {!isFresh && (
          <Press
            size="xs"
            flex="none"
            ml={-6}
            aria-label={`Insert ${order.customerName}`}
            disabled={isLocked}
            onClick={() => setInserting(order)}
          >
            Insert
          </Press>
        )}
      </div>
      {!isFresh && message && (
        <Text size="xs" c="warning" px="sm" pb={6} mt={-2} pos="relative">
          {message}
        </Text>
      )}
    </li>
  );
  return (
    <>
      <ShortList title="Unassigned" items={items} count={count} {...(isFresh && WAITING)}>
        {row}
      </ShortList>
      {editing && <OrderDialog order={editing} onClose={() => setEditing(null)} />}
      {inserting && <InsertDialog order={inserting} onClose={() => setInserting(null)} />}
    </>
  );
}
