// The imported rows that still need a pin. They are no orders yet, so this browser keeps them until each is dealt with.
import { useMe } from '../../api/queries.js';
import { toast } from '../../components/Toast.jsx';
import { createCell, useCell } from '../../utils/cell.js';

const KEY = 'route-manager.console.waiting-rows';
const stored = () => JSON.parse(localStorage.getItem(KEY)) ?? {};
const byUser = createCell(stored());
addEventListener('storage', (event) => event.key === KEY && byUser.set(stored()));

function update(userId, change) {
  byUser.set({ ...byUser.get(), [userId]: change(byUser.get()[userId] ?? []) });
  try {
    localStorage.setItem(KEY, JSON.stringify(byUser.get()));
  } catch {
    toast('warning', 'The rows that need a pin are too many to keep. After a reload, import the file again.');
  }
}

/** What a row is known by in a corrected file. */
const marksOf = ({ file, date, order }) =>
  order.reference
    ? [`${date} reference ${order.reference}`, `${order.reference} for ${order.customerName}`]
    : [`${date} for ${order.customerName}`, `${date} in ${file} at ${order.address}`];

const NO_ROWS = [];

export function useWaitingRows() {
  const { id } = useMe();
  return {
    rows: useCell(byUser)[id] ?? NO_ROWS,
    remove: (orderIds) => update(id, (rows) => rows.filter((row) => !orderIds.includes(row.order.id))),

    /** `imported` are a file's rows, each with its `file` and `date`. They replace the waiting rows that they correct. */
    add(imported) {
      const unreferenced = (row) => ({ ...row, order: { ...row.order, reference: null } });
      const marks = new Set(imported.flatMap((row) => [...marksOf(row), ...marksOf(unreferenced(row))]));
      const isReplaced = (row) => marksOf(row).some((mark) => marks.has(mark));
      const held = imported.filter((row) => row.status === 'needs_pin');
      update(id, (rows) => [...rows.filter((row) => !isReplaced(row)), ...held]);
    },
  };
}
