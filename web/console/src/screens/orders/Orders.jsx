import { Group, NativeSelect, SegmentedControl, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { LISTED_STATES, STATE_WORDS } from '@route-manager/core/results';
import { add, calendarOutline, cloudUploadOutline, cubeOutline, search } from 'ionicons/icons';
import { useState } from 'react';
import { useClock, useGet } from '../../api/queries.js';
import { LinkButton } from '../../components/Actions.jsx';
import { Press } from '../../components/Buttons.jsx';
import { DateChooser } from '../../components/DateChooser.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { toast } from '../../components/Toast.jsx';
import { useChosenDate } from '../../utils/chosen-date.js';
import { countOf, sortedBy } from '../../utils/format.js';
import { formatDate } from '../../utils/org-clock.js';
import { useWaitingRows } from '../import/waiting-rows.js';
import { OrderDialog } from './OrderDialog.jsx';
import { OrderTable } from './OrderTable.jsx';

const EMPTY = {
  date: { icon: cubeOutline, title: 'No orders for this date', text: 'Add an order, or import them from a file.' },
  undated: {
    icon: calendarOutline,
    title: 'No order needs a new date',
    text: 'Rescheduled deliveries, and those left when a plan closes, are listed here.',
  },
  filtered: { icon: search, title: 'No order has this status', text: 'Choose another status, or Any status.' },
  found: { icon: search, title: 'No order matches', text: 'Try part of a name, an address or a reference.' },
};

const inDayOrder = ({ orders }) => ({
  orders: sortedBy(
    orders,
    (order) => `${order.windowStart} ${order.windowEnd} ${order.reference ?? order.customerName}`,
  ),
});

const STATUS_CHOICES = ['', ...LISTED_STATES].map((value) => ({ value, label: STATE_WORDS[value] ?? 'Any status' }));

const foundWords = ({ orders, more }) =>
  more
    ? `More than ${countOf(orders.length, 'order')} match, and these are the latest. Add a word to see fewer.`
    : `${countOf(orders.length, 'order')} found.`;

function WaitingRows() {
  const { rows } = useWaitingRows();
  if (rows.length === 0) return null;
  const dropPins = (
    <LinkButton to="/orders/import" size="xs" variant="white" color="warning">
      Drop pins
    </LinkButton>
  );
  return (
    <Notice tone="warning" action={dropPins}>
      {countOf(rows.length, 'imported row')} can't be planned without a pin.
    </Notice>
  );
}

export function Orders() {
  const clock = useClock();
  const [date] = useChosenDate();
  const [chosenList, setChosenList] = useState('date');
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed.trim(), 200);
  const [status, setStatus] = useState('');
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
          <LinkButton to="/orders/import" icon={cloudUploadOutline}>
            Import CSV or Excel
          </LinkButton>
          <Press main icon={add} onClick={() => setEditing({})}>
            New order
          </Press>
        </>
      }
    >
      <WaitingRows />
      <Group gap="xs" flex="none">
        {q ? (
          <Text role="status">{queries.found.data && foundWords(queries.found.data)}</Text>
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
        <NativeSelect
          ml="auto"
          aria-label="Status"
          data={STATUS_CHOICES}
          value={status}
          onChange={(event) => setStatus(event.target.value)}
        />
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
        {({ orders }) => {
          const shown = status ? orders.filter((order) => order.state === status) : orders;
          if (shown.length === 0) return <Empty {...EMPTY[orders.length > 0 ? 'filtered' : list]} />;
          return (
            <OrderTable
              key={`${list} ${date}`}
              orders={shown}
              date={list === 'date' ? date : null}
              onEdit={setEditing}
            />
          );
        }}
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
