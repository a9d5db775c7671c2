import { words } from '../../i18n';
import { useRoutes, useStop } from '../../store';
import { formatDate } from '../../utils/format';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorNotice, Notice } from '../ui/Notice';
import { MismatchSheet } from './MismatchSheet';

function BusyElsewhere({ stopId, onOpenStop }) {
  const number = useStop(stopId)?.number;
  const action = { label: words.stop.goTo(number), onPress: () => onOpenStop(stopId) };
  return <Notice tone="error" text={words.stop.busyElsewhere(number)} action={action} pinned />;
}

function OutOfSequence({ stop, ...answers }) {
  const next = useStop(useRoutes((routes) => routes.nextStopId));
  const { outOfSequence, outOfSequenceBody, checkInHere } = words.stop;
  return (
    <ConfirmSheet
      title={outOfSequence}
      body={outOfSequenceBody(stop.number, next?.number)}
      confirm={checkInHere}
      {...answers}
    />
  );
}

/** What the driver sees when Check in, Complete or Check out was not taken: a question, or the reason. */
export function StepRefusal({ error, stop, onOpenStop, ...answers }) {
  const { laterDay, laterDayBody, checkInAnyway } = words.stop;
  switch (error?.code) {
    case 'already_checked_in':
      return <BusyElsewhere stopId={error.details.stopId} onOpenStop={onOpenStop} />;
    case 'out_of_sequence':
      return <OutOfSequence stop={stop} {...answers} />;
    case 'later_day':
      return (
        <ConfirmSheet
          title={laterDay}
          body={laterDayBody(formatDate(error.details.date))}
          confirm={checkInAnyway}
          {...answers}
        />
      );
    case 'scan_mismatch':
      return <MismatchSheet {...error.details} {...answers} />;
    default:
      return <ErrorNotice error={error} />;
  }
}
