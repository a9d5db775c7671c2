import { Group, SegmentedControl, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { add, calendarOutline, cloudUploadOutline, cubeOutline, search } from 'ionicons/icons';
import { useState } from 'react';
import { Link } from 'wouter';
import { useClock, useGet } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { DateChooser } from '../../components/DateChooser.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { toast } from '../../components/Toast.jsx';
import { useChosenDate, useLinkTo } from '../../utils/chosen-date.js';
import { countOf } from '../../utils/format.js';
import { formatDate } from '../../utils/org-clock.js';
import { sortedBy } from '../../utils/sorting.js';
import { OrderDialog } from './OrderDialog.jsx';
import { OrderTable } from './OrderTable.jsx';

const EMPTY = {
  date: { icon: cubeOutline, title: 'No orders for this date', text: 'Add an order, or import them from a CSV file.' },
  undated: {
    icon: calendarOutline,
    title: 'No order needs a new date',
    text: 'Rescheduled deliveries, and those left when a plan closes, are listed here.',
  },
  found: { icon: search, title: 'No order matches', text: 'Try part of a name, an address or a reference.' },
};

const inDayOrder = ({ orders }) => ({
  orders: sortedBy(
    orders,
    (order) => `${order.windowStart} ${order.windowEnd} ${order.reference ?? order.customerName}`,
  ),
});

export function Orders() {
  const clock = useClock();
  const [date] = useChosenDate();
  const linkTo = useLinkTo();
  const [chosenList, setChosenList] = useState('date');
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed.trim(), 200);
  const [editing, setEditing] = useState(null);

  const queries = {
    date: useGet('/orders', { date }, { select: inDayOrder }),
    undated: useGet('/orders', { needsNewDate: true }),
    found: useGet('/orders', { q }, { enabled: q !== '' }),
  };
  const list = q ? 'found' : chosenList;
  const counted = (label, query) => (query.data ? `${label} (${query.data.orders.length})` : label);

  return (
    <Screen
      title="Orders"
      beside={<DateChooser />}
      actions={
        <>
          <Press component={Link} href={linkTo('/orders/import')} icon={cloudUploadOutline}>
            Import CSV
          </Press>
          <Press main icon={add} onClick={() => setEditing({})}>
            New order
          </Press>
        </>
      }
    >
      <Group justify="space-between" flex="none">
        {q ? (
          <Text role="status">
            {queries.found.data && `${countOf(queries.found.data.orders.length, 'order')} found.`}
          </Text>
        ) : (
          <SegmentedControl
            aria-label="List"
            value={chosenList}
            onChange={setChosenList}
            data={[
              { value: 'date', label: counted(formatDate(date), queries.date) },
              { value: 'undated', label: counted('Needs new date', queries.undated) },
            ]}
          />
        )}
        <TextInput
          type="search"
          w={340}
          maxLength={200}
          aria-label="Search orders"
          placeholder="Search all dates"
          leftSection={<Icon icon={search} />}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
      </Group>
      <Loaded query={queries[list]} what="the orders">
        {({ orders }) =>
          orders.length === 0 ? (
            <Empty {...EMPTY[list]} />
          ) : (
            <OrderTable orders={orders} date={list === 'date' ? date : null} onEdit={setEditing} />
          )
        }
      </Loaded>
      {editing && (
        <OrderDialog
          order={editing}
          onSaved={(order) => toast('success', `Order saved for ${formatDate(clock.dateOf(order.windowStart))}.`)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
