import { lockClosedOutline, paperPlaneOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { Press } from '../../components/Buttons.jsx';
import { ask } from '../../components/Questions.jsx';
import { inState } from '../../routes/running.js';
import { countOf } from '../../utils/format.js';
import { OptimizeButton } from './Optimizing.jsx';
import { hasOrders, stopCount, usePlanChange } from './plan-data.js';

const stopsOf = (routes) => routes.flatMap((route) => route.stops);

function dispatchQuestion(plan, routes) {
  const late = stopsOf(routes).filter((stop) => stop.late).length;
  const sendsMail = !plan.dispatchWarnings.some(({ code }) => code === 'no_mail');
  const lines = [
    `${countOf(stopsOf(routes).length, 'stop')} will go to the drivers’ phones${sendsMail ? ', and customers with an email address will be told' : ''}.`,
    ...plan.dispatchWarnings.map(({ message }) => message),
    late > 0 && `${countOf(late, 'stop')} will be late.`,
    plan.unassigned.length > 0 && `${countOf(plan.unassigned.length, 'order')} will stay unassigned.`,
  ];
  return {
    title: `Dispatch ${countOf(routes.length, 'route')}?`,
    text: lines.filter(Boolean).join('\n\n'),
    yes: 'Dispatch',
  };
}

function closeQuestion(plan) {
  const left = inState(stopsOf(plan.routes), 'ahead', 'owed').length + plan.unassigned.length;
  return {
    title: 'Close this plan?',
    text: `${countOf(left, 'order')} will move to “Needs new date”, and pending stops will leave the drivers’ phones.`,
    yes: 'Close plan',
    no: 'Cancel',
    danger: true,
  };
}

const closedMessage = ({ status }) =>
  status === 'closed'
    ? 'Plan closed.'
    : 'Pending stops are off the routes. The plan closes when the stops under way do.';

function optimizeQuestion(plan) {
  const stopped = plan.routes.filter((route) => route.cannotGoOn).map((route) => route.vehicle.name);
  const replanned = [
    'Stops stay on their vans. A route changes only to place an order, to cut lateness or to save ten minutes.',
    stopped.length > 0 && `The stops of ${stopped.join(' and ')} will go to other vans, as far as they fit.`,
  ];
  return {
    title: 'Optimize again?',
    text:
      plan.status === 'draft'
        ? 'The routes will be rebuilt, and any stop that you moved by hand may move again.'
        : replanned.filter(Boolean).join('\n\n'),
    yes: 'Optimize',
  };
}

/** `plan` is undefined while it loads. */
export function PlanActions({ plan }) {
  const dispatch = usePlanChange(
    () => api.post(`/plans/${plan.id}/dispatch`, { planVersion: plan.version }),
    () => 'Dispatched. Follow the routes on Live.',
  );
  const close = usePlanChange(() => api.post(`/plans/${plan.id}/close`), closedMessage);
  const unsent = plan?.routes.filter((route) => !route.dispatchedAt && route.stops.length > 0) ?? [];
  const isIdle = Boolean(plan) && !plan.optimizing;
  const isRouted = Boolean(plan) && stopCount(plan) > 0;

  return (
    <>
      {plan?.status === 'dispatched' && (
        <Press
          icon={lockClosedOutline}
          disabled={!isIdle}
          loading={close.isPending}
          onClick={async () => (await ask(closeQuestion(plan))) && close.mutate()}
        >
          Close plan
        </Press>
      )}
      <OptimizeButton
        plan={plan}
        main={!isRouted}
        disabled={!plan || !hasOrders(plan) || plan.shiftsOver}
        confirm={isRouted ? () => ask(optimizeQuestion(plan)) : undefined}
      />
      <Press
        main
        icon={paperPlaneOutline}
        disabled={!isIdle || unsent.length === 0}
        loading={dispatch.isPending}
        onClick={async () => (await ask(dispatchQuestion(plan, unsent))) && dispatch.mutate()}
      >
        Dispatch
      </Press>
    </>
  );
}
