import { Text } from '@mantine/core';
import { useClock } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { ShortList } from '../../routes/ShortList.jsx';
import { formatNumber } from '../../utils/format.js';

/** Orders that are on no route, each with its reason. With `onInsert`, each can be put on one. */
export function Unassigned({ plan, onInsert }) {
  const clock = useClock();
  const isFresh = plan.routes.length === 0 && plan.unassigned.every(({ reason }) => reason === 'not_planned');
  return (
    <ShortList
      title={isFresh ? 'Waiting to be planned' : 'Unassigned'}
      tone={isFresh ? 'neutral' : 'warning'}
      items={plan.unassigned}
    >
      {({ order, message }) => (
        <li key={order.id}>
          <div className={classes.row}>
            <StopLine order={order} time={`Load ${formatNumber(order.load)}`} window={clock.window(order, plan.date)} />
            {onInsert && (
              <Press size="xs" flex="none" aria-label={`Insert ${order.customerName}`} onClick={() => onInsert(order)}>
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
      )}
    </ShortList>
  );
}
