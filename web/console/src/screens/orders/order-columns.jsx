import { formatNumber } from '../../utils/format.js';

/** The columns that every table of orders has. A row of an import may lack any field. */
export const orderColumns = (clock, date, orderOf = (row) => row) =>
  [
    { title: 'Customer', width: 150, cell: (order) => order.customerName },
    { title: 'Address', cell: (order) => order.address },
    {
      title: 'Window',
      width: 130,
      cell: (order) => order.windowStart && order.windowEnd && clock.window(order, date),
    },
    { title: 'Load', width: 72, end: true, cell: (order) => order.load != null && formatNumber(order.load) },
  ].map((column) => ({ ...column, cell: (row) => column.cell(orderOf(row)) }));
