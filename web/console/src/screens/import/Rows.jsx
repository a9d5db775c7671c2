import { Group, SegmentedControl, Text } from '@mantine/core';
import {
  checkmarkCircle,
  closeCircle,
  copyOutline,
  locationOutline,
  removeCircleOutline,
  trashOutline,
} from 'ionicons/icons';
import { useMemo, useState } from 'react';
import { useClock } from '../../api/queries.js';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { Clipped, DataTable } from '../../components/DataTable.jsx';
import { ask } from '../../components/Questions.jsx';
import { Tag } from '../../components/Tag.jsx';
import { formatNumber } from '../../utils/format.js';
import { orderColumns } from '../orders/order-columns.jsx';
import { PinDialog } from './PinDialog.jsx';
import { useWaitingRows } from './waiting-rows.js';

const RESULTS = {
  ready: { tone: 'success', icon: checkmarkCircle, label: 'Ready' },
  imported: { tone: 'success', icon: checkmarkCircle, label: 'Imported' },
  duplicate: { tone: 'neutral', icon: copyOutline, label: 'Already there' },
  needs_pin: { tone: 'warning', icon: locationOutline, label: 'Needs a pin' },
  skipped: { tone: 'neutral', icon: removeCircleOutline, label: 'Skipped' },
  refused: { tone: 'error', icon: closeCircle, label: 'Refused' },
};
const LISTS = { all: 'All rows', doubtful: 'To check' };
const LEVELS = { error: 'error', warning: 'warning', notice: 'dimmed' };

const Problems = ({ problems }) =>
  problems.map(({ level, column, message }, i) => (
    <Text key={i} size="xs" c={LEVELS[level]}>
      {column && !message.startsWith(column) && <strong>{column}: </strong>}
      {message}
    </Text>
  ));

const isDoubtful = ({ status, problems }) =>
  status !== 'needs_pin' && status !== 'refused' && problems.some(({ level }) => level === 'warning');

function listsOf(rows) {
  const doubtful = rows.filter(isDoubtful);
  return { all: rows, ...(doubtful.length > 0 && { doubtful }), ...Object.groupBy(rows, (row) => row.status) };
}

/** Each row's result. Once the file `isStored`, a row that was held can be given its pin. */
export function Rows({ rows: given, date, isStored }) {
  const clock = useClock();
  const [wanted, setWanted] = useState(null);
  const [pinning, setPinning] = useState(null);
  const waiting = useWaitingRows();
  const [settled, setSettled] = useState({});
  const lists = useMemo(() => listsOf(given.map((row) => ({ ...row, ...settled[row.order.id] }))), [given, settled]);
  // Held rows are not saved, so after the import they come first.
  const shown = wanted in lists ? wanted : isStored && lists.needs_pin ? 'needs_pin' : 'all';
  const settle = (orders, status) =>
    setSettled({
      ...settled,
      ...Object.fromEntries(orders.map((order) => [order.id, { order, status, problems: [] }])),
    });

  async function skip({ order }) {
    const text = `${order.customerName}, ${order.address}`;
    if (!(await ask({ title: 'Leave this row out?', text, yes: 'Leave out', danger: true }))) return;
    waiting.remove([order.id]);
    settle([order], 'skipped');
  }

  const result = (row) => (
    <Group gap={8} wrap="nowrap">
      <Tag {...RESULTS[row.status]} />
      <div style={{ flex: 1 }}>
        <Problems problems={row.problems} />
      </div>
      {isStored && row.status === 'needs_pin' && (
        <>
          <Press size="xs" flex="none" onClick={() => setPinning(row)}>
            Drop a pin
          </Press>
          <IconPress icon={trashOutline} label={`Leave out line ${row.line}`} onClick={() => skip(row)} />
        </>
      )}
    </Group>
  );
  const columns = [
    { title: 'Line', width: 70, cell: (row) => row.line },
    { title: 'Reference', width: 100, cell: (row) => <Clipped muted>{row.order?.reference}</Clipped> },
    ...orderColumns(clock, date, (row) => row.order ?? {}),
    { title: 'Result', width: 480, cell: result },
  ];
  const choices = Object.keys({ ...LISTS, ...RESULTS })
    .filter((name) => name in lists)
    .map((name) => ({
      value: name,
      label: `${RESULTS[name]?.label ?? LISTS[name]} (${formatNumber(lists[name].length)})`,
    }));

  return (
    <>
      <SegmentedControl
        aria-label="Rows to show"
        data={choices}
        value={shown}
        onChange={setWanted}
        w="fit-content"
        flex="none"
      />
      <DataTable label="Rows" columns={columns} rows={lists[shown]} rowKey={(row) => `${row.line} ${row.order.id}`} />
      {pinning && (
        <PinDialog row={pinning} onSaved={(orders) => settle(orders, 'imported')} onClose={() => setPinning(null)} />
      )}
    </>
  );
}
