// A stop's proof on one page, for a dispute. While the stop's panel is open, this is all that the browser prints.
import { Portal } from '@mantine/core';
import { useQueries } from '@tanstack/react-query';
import { printOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useClock, useOrg } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { capitalize, countOf, formatMetres } from '../../utils/format.js';
import { formatDate } from '../../utils/org-clock.js';
import classes from './PrintProof.module.css';
import { fileQuery, useSource } from './Proofs.jsx';
import { captionOf, handoverOf, reasonOf } from './stop-words.js';

const CODES_CHARS = 200;

/** An order can have hundreds of codes, and the page has room for a few lines of them. */
function someCodes(codes) {
  let length = 0;
  const shown = codes.filter((code) => (length += code.length + 2) <= CODES_CHARS);
  if (shown.length === codes.length) return codes.join(', ');
  return shown.length > 0
    ? `${shown.join(', ')} and ${codes.length - shown.length} more`
    : countOf(codes.length, 'code');
}

const isPicture = ({ kind }) => kind === 'signature' || kind === 'photo';

function factsOf(stop, proofs, clock) {
  const { order, promise, status } = stop;
  const span = (start, end) =>
    `${formatDate(clock.dateOf(start))}, ${clock.window({ windowStart: start, windowEnd: end }, clock.dateOf(start))}`;
  const outcome = stop.events.findLast((event) => event.type === 'outcome' && event.status === status);
  return [
    ['Reference', order.reference],
    ['Customer', order.customerName],
    ['Address', order.address],
    ['Window', span(order.windowStart, order.windowEnd)],
    ['Promised', promise && span(promise.start, promise.end)],
    ['Checked in', stop.checkInAt && clock.dateAndTime(stop.checkInAt)],
    [stop.missing.length > 0 ? 'Completed in part' : status, clock.dateAndTime(stop.outcomeAt)],
    ['Reason', reasonOf(stop)],
    ['Handed to', handoverOf(stop)],
    ...proofs.filter(({ kind }) => kind === 'signature').map((proof) => ['Signed by', proof.signerName]),
    ['Scanned', someCodes(stop.scanResult.matched)],
    ['Not handed over', someCodes(stop.missing)],
    ['Recorded', stop.distanceM !== null && `${formatMetres(stop.distanceM)} from the address`],
    ['Driver', outcome?.userName],
    ['Van', !stop.elsewhere && stop.vehicle.name],
    ...proofs
      .filter((proof) => !isPicture(proof))
      .map((proof) => [captionOf(proof), proof.text ?? `Made on ${clock.dateAndTime(proof.at)}`]),
    ['Still to arrive', stop.proofUploading > 0 && `${countOf(stop.proofUploading, 'item')} of proof`],
  ].filter(([, value]) => value);
}

function Picture({ blob }) {
  const source = useSource(blob);
  const [isUnreadable, setUnreadable] = useState(false);
  return isUnreadable ? (
    <p>This browser can’t open the file.</p>
  ) : (
    <img ref={source} alt="" onError={() => setUnreadable(true)} />
  );
}

/** For a stop that has an outcome. It gives the proof that stands, from the attempt that ended so. */
export function PrintProof({ stop }) {
  const org = useOrg();
  const clock = useClock();
  const proofs = stop.proofs.filter(
    (proof) => !proof.replaced && (proof.attempt === stop.attempt || stop.proofIds.includes(proof.id)),
  );
  const pictures = proofs.filter(isPicture);
  const files = useQueries({ queries: pictures.map(fileQuery) });
  return (
    <>
      <Press size="xs" icon={printOutline} loading={files.some((file) => file.isPending)} onClick={() => print()}>
        Print
      </Press>
      <Portal reuseTargetNode={false} className={classes.page}>
        <header>
          <h1>{stop.status === 'Completed' ? 'Proof of delivery' : 'Record of a missed delivery'}</h1>
          <p>{[org.name, org.contact.phone, org.contact.email].filter(Boolean).join(' · ')}</p>
        </header>
        <dl>
          {factsOf(stop, proofs, clock).map(([label, value], i) => (
            <div key={i}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
        <div className={classes.pictures} style={{ '--across': pictures.length > 4 ? 3 : 2 }}>
          {pictures.map((proof, i) => (
            <figure key={proof.id}>
              <figcaption>
                {capitalize(proof.kind)} · {clock.dateAndTime(proof.at)}
              </figcaption>
              {files[i].data ? <Picture blob={files[i].data} /> : <p>The file could not be loaded.</p>}
            </figure>
          ))}
        </div>
        <footer>
          Times are in {clock.zone}. Stop {stop.id}
          {stop.attempt > 1 && `, attempt ${stop.attempt}`}.
        </footer>
      </Portal>
    </>
  );
}
