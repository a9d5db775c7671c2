// A visit's proof on one page, for a dispute. While the stop's panel is open, one such page is all that the browser prints.
import { useQueries } from '@tanstack/react-query';
import { printOutline } from 'ionicons/icons';
import { createPortal, flushSync } from 'react-dom';
import { useClock, useOrg } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import classes from '../../components/paper.module.css';
import { capitalize, countOf, joined } from '../../utils/format.js';
import { formatDate } from '../../utils/org-clock.js';
import { fileQuery, useSource } from './Proofs.jsx';
import { captionOf, proofsOf, visitFacts } from './visits.js';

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

function titleOf(stop, visit) {
  if (visit.state !== 'delivered') return 'Record of a missed delivery';
  return visit === stop ? 'Proof of delivery' : 'Record of an outcome that no longer stands';
}

function factsOf(stop, visit, proofs, clock) {
  function span(window) {
    const date = clock.dateOf(window.windowStart);
    return `${formatDate(date)}, ${clock.window(window, date)}`;
  }
  return [
    ...visitFacts(visit, { time: clock.dateAndTime, span, codes: someCodes }),
    ['Address changed to', visit.flags?.includes('old_address') && stop.currentOrder.address],
    ['Items', someCodes(visit.order.barcodes)],
    ['Scanned', someCodes(visit.scanResult?.matched ?? [])],
    ...proofs.filter(({ kind }) => kind === 'signature').map((proof) => ['Signed by', proof.signerName]),
    ...proofs
      .filter((proof) => !isPicture(proof))
      .map((proof) => [captionOf(proof), proof.text ?? `Made on ${clock.dateAndTime(proof.at)}`]),
    ['Still to arrive', visit.proofUploading > 0 && `${countOf(visit.proofUploading, 'item')} of proof`],
  ].filter(([, value]) => value);
}

// A browser prints the `alt` of a file that it can't open.
const Picture = ({ blob }) => <img ref={useSource(blob)} alt="This picture can’t be shown." />;

/** For a visit that has an outcome, with the proof that stands. Pressing Print makes its page the chosen one. */
export function PrintProof({ stop, visit, isChosen, onChoose }) {
  const org = useOrg();
  const clock = useClock();
  const proofs = proofsOf(stop, visit).filter(
    (proof) => !proof.replaced && (proof.attempt === visit.attempt || visit.proofIds.includes(proof.id)),
  );
  const pictures = proofs.filter(isPicture);
  const files = useQueries({ queries: pictures.map(fileQuery) });
  function printPage() {
    flushSync(onChoose);
    print();
  }
  const page = (
    <div hidden className={isChosen ? classes.page : undefined}>
      <header>
        <h1>{titleOf(stop, visit)}</h1>
        <p>{joined([org.name, org.contact.phone, org.contact.email])}</p>
      </header>
      <dl>
        {factsOf(stop, visit, proofs, clock).map(([label, value], i) => (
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
        {stop.attempt > 1 && `, attempt ${visit.attempt}`}.
      </footer>
    </div>
  );
  return (
    <>
      <Press size="xs" icon={printOutline} loading={files.some((file) => file.isPending)} onClick={printPage}>
        Print
      </Press>
      {createPortal(page, document.body)}
    </>
  );
}
