// What a planner can do to a stop in one press, from its panel or from Needs attention.
import { arrowUndoOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { ActionButton } from '../../components/Actions.jsx';

const QUESTION = {
  title: 'Reopen this stop?',
  text: 'It goes back to Pending on the driver’s phone. This attempt and its proof are kept.',
  yes: 'Reopen',
};

/** A miss or a mistaken check-in reopens with no question. */
export const ReopenButton = ({ stop }) => (
  <ActionButton
    size="xs"
    flex="none"
    icon={arrowUndoOutline}
    question={!['missed', 'owed'].includes(stop.state) && QUESTION}
    action={() => api.post(`/stops/${stop.id}/reopen`)}
    done="Stop reopened."
  >
    Reopen
  </ActionButton>
);

/** Takes these flags of a stop out of Needs attention. */
export const SeenButton = ({ stop, flags, ...props }) => (
  <ActionButton
    size="xs"
    flex="none"
    aria-label={`Mark as seen: ${flags.map(({ label }) => label).join(', ')}, ${stop.order.customerName}`}
    action={() => api.post(`/stops/${stop.id}/seen`, { flags: flags.map(({ name }) => name) })}
    {...props}
  >
    Seen
  </ActionButton>
);
