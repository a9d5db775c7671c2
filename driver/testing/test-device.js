// Takes the place of services/device in tests of screens, so that they run on the real stores with a phone in memory.
import { playChime } from '../src/services/player';
import { createFakeDevice } from '../src/store/testing/fake-device';

export const network = { server: null };
export const phone = createFakeDevice({ adapter: (request) => network.server.answer(request), now: () => Date.now() });
export const device = { ...phone.device, chime: playChime };
