import { wallClock } from '@route-manager/core/wall-clock';
import { Clipped } from '../../components/DataTable.jsx';
import { formatNumber } from '../../utils/format.js';

/** A list of many dates has no `date`, and names each window's day. */
const windowWords = ({ zone }, { windowStart: start, windowEnd: end }, date) =>
  wallClock(zone, { hour12: false, compact: true }).window({ start, end }, date ?? 'no date');

/** The columns that every table of orders has. A row of an import may lack any field. */
export const orderColumns = (clock, date, orderOf = (row) => row) =>
  [
    { title: 'Customer', share: '14%', cell: (order) => <Clipped>{order.customerName}</Clipped> },
    { title: 'Address', cell: (order) => <Clipped>{order.address}</Clipped> },
    {
      title: 'Window',
      width: 185,
      cell: (order) => order.windowStart && order.windowEnd && windowWords(clock, order, date),
    },
    { title: 'Load', width: 72, end: true, cell: (order) => order.load != null && formatNumber(order.load) },
  ].map((column) => ({ ...column, cell: (row) => column.cell(orderOf(row)) }));
