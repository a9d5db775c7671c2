import { NativeSelect } from '@mantine/core';
import { sparklesOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useAction } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Notice } from '../../components/Notice.jsx';
import { ProgressBar } from '../../components/States.jsx';
import { dismissToast } from '../../components/Toast.jsx';
import { useProgress } from './plan-data.js';

const PHASES = { roads: 'Working out road times', search: 'Searching for the best routes' };

const GOALS = [
  { value: 'driving', label: 'Least driving' },
  { value: 'hours', label: 'Fewest hours' },
  { value: 'even', label: 'Even workloads' },
];

/** Optimize, beside its goal, which is at first the plan's last or, on a new date, the org's. `confirm` is asked first, when given. */
export function OptimizeButton({ plan, confirm, ...props }) {
  const [chosen, setChosen] = useState({});
  const goal =
    chosen[plan?.id] ??
    (plan?.kind === 'live' && plan.routes.length === 0 ? plan.lastGoal : plan?.goal) ??
    GOALS[0].value;
  const optimize = useAction(() => api.post(`/plans/${plan.id}/optimize`, { goal }), { onSuccess: dismissToast });
  const isBusy = optimize.isPending || Boolean(plan?.optimizing);
  async function start() {
    if (!confirm || (await confirm())) optimize.mutate();
  }
  return (
    <>
      <NativeSelect
        aria-label="Goal"
        data={GOALS}
        value={goal}
        disabled={props.disabled || isBusy}
        onChange={({ target }) => setChosen({ [plan.id]: target.value })}
      />
      <Press icon={sparklesOutline} loading={isBusy} onClick={start} {...props}>
        Optimize
      </Press>
    </>
  );
}

/** The progress of a plan's run, or why the last one failed. It also keeps `query` up to date. */
export function OptimizeStatus({ query }) {
  const progress = useProgress(query);
  if (progress) return <ProgressBar label={PHASES[progress.phase]} percent={progress.percent} />;
  return query.data.optimizeError && <Notice tone="error">{query.data.optimizeError}</Notice>;
}
