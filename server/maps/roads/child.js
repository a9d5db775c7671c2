// Valhalla in a process of its own: it can crash, it can't be interrupted, and it segfaults in a worker thread.
import { Actor } from '@valhallajs/valhallajs';
import { valhallaConfig } from './valhalla.js';

/** The code that Valhalla's own server gives an error that has none. */
const UNKNOWN_ERROR = 499;

const actor = new Actor(valhallaConfig(process.argv[2]));

process.on('message', async ({ action, request }) => {
  const reply = await actor[action](request).then(
    (result) => ({ result }),
    (error) => ({ refusal: error.code ?? UNKNOWN_ERROR }),
  );
  process.send(reply);
});

// Exiting in the ordinary way would wait for a matrix to finish.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
