// The imported rows that still need a pin. They are no orders yet, so this browser keeps them until each is dealt with,
// or their user signs out.
import { STORED } from '../../api/session.js';
import { toast } from '../../components/Toast.jsx';
import { createCell, useCell } from '../../utils/cell.js';

const KEY = `${STORED}waiting-rows`;
const stored = () => JSON.parse(localStorage.getItem(KEY)) ?? [];
const waiting = createCell(stored());
addEventListener('storage', (event) => event.key === KEY && waiting.set(stored()));

function update(change) {
  waiting.set(change(waiting.get()));
  try {
    localStorage.setItem(KEY, JSON.stringify(waiting.get()));
  } catch {
    toast('warning', 'The rows that need a pin are too many to keep. After a reload, import the file again.');
  }
}

/** What a row is known by in a corrected file. */
const marksOf = ({ file, date, order }) =>
  order.reference
    ? [`${date} reference ${order.reference}`, `${order.reference} for ${order.customerName}`]
    : [`${date} for ${order.customerName}`, `${date} in ${file} at ${order.address}`];

export function useWaitingRows() {
  return {
    rows: useCell(waiting),
    remove: (orderIds) => update((rows) => rows.filter((row) => !orderIds.includes(row.order.id))),

    /** `imported` are a file's rows, each with its `file` and `date`. They replace the waiting rows that they correct. */
    add(imported) {
      const unreferenced = (row) => ({ ...row, order: { ...row.order, reference: null } });
      const marks = new Set(imported.flatMap((row) => [...marksOf(row), ...marksOf(unreferenced(row))]));
      const isReplaced = (row) => marksOf(row).some((mark) => marks.has(mark));
      const held = imported.filter((row) => row.status === 'needs_pin');
      update((rows) => [...rows.filter((row) => !isReplaced(row)), ...held]);
    },
  };
}
