import { stateOf } from '@route-manager/core/stop-state';
import { words } from '../../i18n';
import { useRoutes } from '../../store';
import { Row } from '../ui/Row';
import { StillOwed } from './CallOffice';

/** How a route ended. One that still owes a stop, or that was given to someone else, has not finished. */
export function RouteEnd({ route }) {
  const hasMore = useRoutes(({ otherRoutes }) =>
    otherRoutes.some((other) => other.date === route.date && !other.finished),
  );
  const { today } = words;
  const having = (state) => route.stops.filter((stop) => stateOf(stop) === state).map(({ number }) => number);
  const tally = today.finishedBody(having('delivered').length, having('missed').length);
  const title = hasMore ? today.moreToday(route.vehicle.name) : today.finished;

  if (route.gone)
    return <Row look="task" icon="swap-horizontal" title={today.givenAway} detail={today.givenAwayBody} />;
  if (having('owed').length > 0) return <StillOwed text={today.owed(having('owed'))} />;
  return route.finished && <Row look="done" icon="flag" title={title} detail={tally} />;
}
