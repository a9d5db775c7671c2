// Switches the GPS receiver on and off, and knows what the driver has allowed. The system's task outlives the app,
// so at launch nothing is assumed about whether it is running.
import { createQueue } from './queue.js';

export const isAllowed = ({ permission }) => permission === 'whileUsing' || permission === 'always';

export function createReceiver({ device, stores }) {
  const enqueue = createQueue();
  let wanted = false;
  let running = null;

  function showFailure(failed) {
    const { notice } = stores.tracking.getState();
    if (failed || notice === 'failed') stores.tracking.setState({ notice: failed ? 'failed' : null });
  }

  async function apply() {
    const shouldRun = wanted && isAllowed(stores.tracking.getState());
    stores.tracking.setState({ on: shouldRun });
    if (shouldRun === running) return;
    if (!shouldRun) {
      await device.gps.stop();
      showFailure(false);
      running = false;
    } else if (device.isInFront()) {
      running = await device.gps.start().then(
        () => true,
        () => null,
      );
      showFailure(!running);
    }
  }

  const readAccess = async () => stores.tracking.setState(await device.gps.access());

  /** Reads the permission again, and restarts a receiver that the system may have stopped. */
  const recheck = () =>
    enqueue(async () => {
      await readAccess();
      running = null;
      await apply();
    });

  return {
    readAccess,
    recheck,
    want(on) {
      wanted = on;
      return enqueue(apply);
    },
    actions: {
      askLocation: () => device.gps.ask().then(recheck),
      askBackgroundLocation: () => device.gps.askBackground().then(recheck),
    },
  };
}
