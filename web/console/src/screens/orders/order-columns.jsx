import { Clipped } from '../../components/DataTable.jsx';
import { formatNumber } from '../../utils/format.js';

/** The columns that every table of orders has. A row of an import may lack any field. */
export const orderColumns = (clock, date, orderOf = (row) => row) =>
  [
    { title: 'Customer', share: '14%', cell: (order) => <Clipped>{order.customerName}</Clipped> },
    { title: 'Address', cell: (order) => <Clipped>{order.address}</Clipped> },
    {
      title: 'Window',
      width: 185,
      cell: (order) => order.windowStart && order.windowEnd && clock.window(order, date),
    },
    { title: 'Load', width: 72, end: true, cell: (order) => order.load != null && formatNumber(order.load) },
  ].map((column) => ({ ...column, cell: (row) => column.cell(orderOf(row)) }));
