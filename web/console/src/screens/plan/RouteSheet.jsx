// A van's route on paper, to load from and to work by when the phone is dead. It is all that the browser prints.
import { STATE_WORDS } from '@route-manager/core/results';
import { createPortal } from 'react-dom';
import { useClock, useOrg } from '../../api/queries.js';
import classes from '../../components/paper.module.css';
import { CourseList } from '../../routes/Course.jsx';
import { hoursOf } from '../../routes/running.js';
import { countOf, formatNumber, joined } from '../../utils/format.js';
import { formatDate } from '../../utils/org-clock.js';

const Cell = ({ title, lines }) => (
  <p>
    <strong>{title}</strong>
    {joined(lines, '\n')}
  </p>
);

export function RouteSheet({ route, date }) {
  const { name, contact } = useOrg();
  const clock = useClock();
  const time = (at) => clock.time(at, date);
  const slot = ({ start, end }) => clock.window({ windowStart: start, windowEnd: end }, date);

  // Each row names its van, since the pages of several get mixed up.
  function row({ number, order, promise, collectFrom, result, outcomeAt, etaAt, plannedArrival }) {
    const load = joined([`Load ${formatNumber(order.load)}`, ...order.needs, order.urgent && 'Urgent']);
    const source = collectFrom && `Fetched from ${collectFrom.vehicleName}`;
    const hours = [`Window: ${clock.window(order, date)}`, promise && `Promised: ${slot(promise)}`];
    return (
      <li className={classes.stop}>
        <Cell title={number} lines={[route.vehicle.name]} />
        <Cell title={order.customerName} lines={[order.address, order.customerPhone]} />
        <Cell title={time(outcomeAt ?? etaAt ?? plannedArrival)} lines={hours} />
        <Cell title={order.reference} lines={[load, order.barcodes.join(', '), source, order.notes]} />
        <Cell lines={[result === 'ahead' ? 'Signature and time' : STATE_WORDS[result]]} />
      </li>
    );
  }
  const sheet = (
    <div hidden className={classes.sheet}>
      <h1>{joined([route.vehicle.name, formatDate(date), !route.dispatchedAt && 'Draft: numbers may change'])}</h1>
      <p>
        {joined([route.driverName, countOf(route.stops.length, 'stop'), hoursOf(route, time), name, contact.phone])}
      </p>
      <CourseList route={route} clock={clock} date={date} row={row} />
    </div>
  );
  return createPortal(sheet, document.body);
}
