import { LIMITS } from '@route-manager/core/limits';
import { createOutline, cubeOutline, lockClosed, paperPlane } from 'ionicons/icons';
import { LinkButton } from '../../components/Actions.jsx';
import { DateChooser } from '../../components/DateChooser.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useChosenDate } from '../../utils/chosen-date.js';
import { countOf, formatNumber } from '../../utils/format.js';
import { OptimizeStatus } from './Optimizing.jsx';
import { hasOrders, useLivePlan } from './plan-data.js';
import { PlanActions } from './PlanActions.jsx';
import { PlanBoard } from './PlanBoard.jsx';
import { Summary } from './Summary.jsx';

const STATUSES = {
  draft: { tone: 'neutral', icon: createOutline, label: 'Draft' },
  dispatched: { tone: 'success', icon: paperPlane, label: 'Dispatched' },
  closed: { tone: 'neutral', icon: lockClosed, label: 'Closed' },
};

export function Plan() {
  const [date] = useChosenDate();
  const query = useLivePlan(date);
  const beside = (
    <>
      <DateChooser />
      {query.data && hasOrders(query.data) && <Tag {...STATUSES[query.data.status]} />}
    </>
  );
  return (
    <Screen title="Plan" beside={beside} actions={<PlanActions plan={query.data} />}>
      <Loaded query={query} what="the plan">
        {(plan) =>
          hasOrders(plan) ? (
            <>
              <OptimizeStatus query={query} />
              {plan.routes.length > 0 ? <Summary plan={plan} /> : !plan.optimizing && <NextStep plan={plan} />}
              <PlanBoard key={plan.id} plan={plan} />
            </>
          ) : (
            <Empty
              icon={cubeOutline}
              title="No orders for this date"
              text="Add or import orders, or choose another date."
            >
              <LinkButton to="/orders">Open Orders</LinkButton>
            </Empty>
          )
        }
      </Loaded>
    </Screen>
  );
}

function NextStep({ plan }) {
  const openFleet = <LinkButton to="/fleet">Open Fleet</LinkButton>;
  if (plan.idleVehicles.length === 0) return <Notice action={openFleet}>There are no vehicles yet. Add one.</Notice>;
  if (plan.totals.unassigned > LIMITS.planOrders) {
    return (
      <Notice tone="warning">
        This date has {countOf(plan.totals.unassigned, 'order')}, and one plan can hold{' '}
        {formatNumber(LIMITS.planOrders)}. Move some to other dates in Orders.
      </Notice>
    );
  }
  return (
    <Notice>
      Press Optimize to build routes for {countOf(plan.totals.unassigned, 'order')} and{' '}
      {countOf(plan.idleVehicles.filter(({ offRoad }) => !offRoad).length, 'vehicle')}.
    </Notice>
  );
}
