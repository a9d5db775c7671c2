import { arrowUndoOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { useAction } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { ask } from '../../components/Questions.jsx';

const QUESTION = {
  title: 'Reopen this stop?',
  text: 'It goes back to Pending on the driver’s phone. This attempt and its proof are kept.',
  yes: 'Reopen',
};

/** A stop that was not delivered reopens with no question. */
export function ReopenButton({ stop }) {
  const reopen = useAction(() => api.post(`/stops/${stop.id}/reopen`), { done: 'Stop reopened.' });
  async function press() {
    if (stop.status === 'Rescheduled' || (await ask(QUESTION))) reopen.mutate();
  }
  return (
    <Press size="xs" flex="none" icon={arrowUndoOutline} loading={reopen.isPending} onClick={press}>
      Reopen
    </Press>
  );
}
