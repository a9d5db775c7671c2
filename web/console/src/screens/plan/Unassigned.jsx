import { Text } from '@mantine/core';
import { createOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useClock } from '../../api/queries.js';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { ShortList } from '../../routes/ShortList.jsx';
import { formatNumber } from '../../utils/format.js';
import { OrderDialog } from '../orders/OrderDialog.jsx';
import { InsertDialog } from './InsertDialog.jsx';

const WAITING = { title: 'Waiting to be planned', tone: 'neutral', atFirst: 30 };

/** Orders that are on no route, each with its reason. */
export function Unassigned({ plan }) {
  const clock = useClock();
  const [editing, setEditing] = useState(null);
  const [inserting, setInserting] = useState(null);
  const isFresh = plan.routes.length === 0 && plan.unassigned.every(({ reason }) => reason === 'not_planned');

  const row = ({ order, message }) => (
    <li key={order.id}>
      <div className={classes.row}>
        <StopLine order={order} time={`Load ${formatNumber(order.load)}`} window={clock.window(order, plan.date)} />
        <IconPress icon={createOutline} label={`Edit ${order.customerName}`} onClick={() => setEditing(order)} />
        {!isFresh && (
          <Press
            size="xs"
            flex="none"
            ml={-6}
            aria-label={`Insert ${order.customerName}`}
            disabled={Boolean(plan.optimizing)}
            onClick={() => setInserting(order)}
          >
            Insert
          </Press>
        )}
      </div>
      {!isFresh && (
        <Text size="xs" c="warning" px="sm" pb={6} mt={-2} pos="relative">
          {message}
        </Text>
      )}
    </li>
  );
  return (
    <>
      <ShortList title="Unassigned" items={plan.unassigned} {...(isFresh && WAITING)}>
        {row}
      </ShortList>
      {editing && <OrderDialog order={editing} onClose={() => setEditing(null)} />}
      {inserting && <InsertDialog order={inserting} onClose={() => setInserting(null)} />}
    </>
  );
}
