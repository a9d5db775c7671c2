import { Group, SegmentedControl, Text } from '@mantine/core';
import { checkmarkCircle, closeCircle, copyOutline, locationOutline } from 'ionicons/icons';
import { useMemo, useState } from 'react';
import { useClock } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Clipped, DataTable } from '../../components/DataTable.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useUnsaved } from '../../forms/unsaved.js';
import { countOf, formatNumber } from '../../utils/format.js';
import { orderColumns } from '../orders/order-columns.jsx';
import { OrderDialog } from '../orders/OrderDialog.jsx';

const RESULTS = {
  ready: { tone: 'success', icon: checkmarkCircle, label: 'Ready' },
  imported: { tone: 'success', icon: checkmarkCircle, label: 'Imported' },
  duplicate: { tone: 'neutral', icon: copyOutline, label: 'Already there' },
  needs_pin: { tone: 'warning', icon: locationOutline, label: 'Needs a pin' },
  refused: { tone: 'error', icon: closeCircle, label: 'Refused' },
};
const LEVELS = { error: 'error', warning: 'warning', notice: 'dimmed' };

const Problems = ({ problems }) =>
  problems.map(({ level, column, message }, i) => (
    <Text key={i} size="xs" c={LEVELS[level]}>
      {column && !message.startsWith(column) && <strong>{column}: </strong>}
      {message}
    </Text>
  ));

/** Each row's result. Once the file `isStored`, a row that was held can be given its pin. */
export function Rows({ rows: given, date, isStored }) {
  const clock = useClock();
  const [wanted, setWanted] = useState(null);
  const [pinning, setPinning] = useState(null);
  const [pinned, setPinned] = useState({});
  const rows = useMemo(() => given.map((row) => pinned[row.line] ?? row), [given, pinned]);
  const lists = useMemo(() => ({ all: rows, ...Object.groupBy(rows, (row) => row.status) }), [rows]);
  const held = isStored ? (lists.needs_pin?.length ?? 0) : 0;
  // Held rows are not saved, so after the import they come first and are not left behind without a question.
  const shown = wanted in lists ? wanted : held > 0 ? 'needs_pin' : 'all';
  useUnsaved(held > 0, `${countOf(held, 'row')} without a pin won't be imported.`);

  const result = (row) => (
    <Group gap={8} wrap="nowrap">
      <Tag {...RESULTS[row.status]} />
      <div style={{ flex: 1 }}>
        <Problems problems={row.problems} />
      </div>
      {isStored && row.status === 'needs_pin' && (
        <Press size="xs" flex="none" onClick={() => setPinning(row)}>
          Drop a pin
        </Press>
      )}
    </Group>
  );
  const columns = [
    { title: 'Line', width: 70, cell: (row) => row.line },
    { title: 'Reference', width: 100, cell: (row) => <Clipped muted>{row.order?.reference}</Clipped> },
    ...orderColumns(clock, date, (row) => row.order ?? {}),
    { title: 'Result', width: 440, cell: result },
  ];
  const choices = ['all', ...Object.keys(RESULTS)]
    .filter((name) => name in lists)
    .map((name) => ({
      value: name,
      label: `${RESULTS[name]?.label ?? 'All rows'} (${formatNumber(lists[name].length)})`,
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
      <DataTable label="Rows" columns={columns} rows={lists[shown]} rowKey={(row) => row.line} />
      {pinning && (
        <OrderDialog
          title={`Drop a pin for line ${pinning.line}`}
          order={pinning.order}
          onSaved={(order) =>
            setPinned({ ...pinned, [pinning.line]: { ...pinning, order, status: 'imported', problems: [] } })
          }
          onClose={() => setPinning(null)}
        />
      )}
    </>
  );
}
