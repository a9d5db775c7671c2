// What a planner can do to a stop in one press, from its panel or from Needs attention.
import { useDisclosure } from '@mantine/hooks';
import { arrowUndoOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { ActionButton } from '../../components/Actions.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Offers } from '../plan/Offers.jsx';
import { FLAGS } from './flags.js';

const QUESTION = {
  title: 'Reopen this stop?',
  text: 'It goes back to Pending on the driver’s phone. This attempt and its proof are kept.',
  yes: 'Reopen',
};

/** Reopens a stop on another van than its own. */
export const ReopenDialog = ({ stop, onClose }) => (
  <Dialog title={`Choose a van for ${stop.order.customerName}`} size="lg" onClose={onClose}>
    <Offers
      queryKey={['reopen', stop.id]}
      propose={() => api.post(`/stops/${stop.id}/reopen/proposals`)}
      none="No other vehicle can take this stop. Give its order a new date instead."
      label="Reopen"
      accept={({ vehicleId }) => api.post(`/stops/${stop.id}/reopen`, { vehicleId })}
      onClose={onClose}
    />
  </Dialog>
);

/** A miss or a mistaken check-in reopens with no question, unless its van is off the road. */
export function ReopenButton({ stop }) {
  const [isChoosing, { open, close }] = useDisclosure();
  const onRefusal = (error) => (['off_road', 'retired'].includes(error.code) ? open() : Promise.reject(error));
  return (
    <>
      <ActionButton
        size="xs"
        flex="none"
        icon={arrowUndoOutline}
        question={!['missed', 'owed'].includes(stop.state) && QUESTION}
        action={() => api.post(`/stops/${stop.id}/reopen`).catch(onRefusal)}
      >
        Reopen
      </ActionButton>
      {isChoosing && <ReopenDialog stop={stop} onClose={close} />}
    </>
  );
}

/** Takes one kind of flag on these stops out of Needs attention. */
export const SeenButton = ({ flag, stops, ...props }) => (
  <ActionButton
    size="xs"
    flex="none"
    aria-label={`${stops.length > 1 ? 'All seen' : `Seen, ${stops[0].order.customerName}`}: ${FLAGS[flag].label}`}
    action={() => api.post('/stops/seen', { stopIds: stops.map(({ id }) => id), flags: [flag] })}
    {...props}
  >
    {stops.length > 1 ? 'All seen' : 'Seen'}
  </ActionButton>
);
