import { sparklesOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { useAction } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Notice } from '../../components/Notice.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { dismissToast } from '../../components/Toast.jsx';
import { useProgress } from './plan-data.js';

const PHASES = { roads: 'Working out road times', search: 'Searching for the best routes' };

/** `confirm` is asked first, when given. */
export function OptimizeButton({ plan, confirm, ...props }) {
  const optimize = useAction(() => api.post(`/plans/${plan.id}/optimize`), { onSuccess: dismissToast });
  async function start() {
    if (!confirm || (await confirm())) optimize.mutate();
  }
  return (
    <Press icon={sparklesOutline} loading={optimize.isPending || Boolean(plan?.optimizing)} onClick={start} {...props}>
      Optimize
    </Press>
  );
}

/** The progress of a plan's run, or why the last one failed. It also keeps `query` up to date. */
export function OptimizeStatus({ query }) {
  const progress = useProgress(query);
  if (progress) return <ProgressBar label={PHASES[progress.phase]} percent={progress.percent} />;
  return query.data.optimizeError && <Notice tone="error">{query.data.optimizeError}</Notice>;
}
