// Work on several stops that is saved as one, as for flats at one door.
import { expect, test, vi } from 'vitest';
import { createClock } from '../../driver/src/store/clock.js';
import { createOutbox } from '../../driver/src/store/outbox.js';
import { createRows } from '../../driver/src/store/rows.js';
import { createFakeDevice, createHardware } from '../../driver/src/store/testing/fake-device.js';

const flat = (id) => ({ id, attempt: 1, order: { customerName: `Flat ${id}` } });

async function openOutbox(hardware) {
  const { device, killed } = createFakeDevice({ hardware, now: () => 0 });
  const context = { device, rows: createRows(device.storage), owner: 'sam', inBackground: (work) => work };
  const outbox = createOutbox({ ...context, clock: createClock(context) }, { onChange: vi.fn(), onAdded: vi.fn() });
  await outbox.load();
  return { outbox, killed };
}

test('wherever the app is killed, every flat has its whole visit with the proof, or none has begun', async () => {
  const counts = new Set();
  for (let writes = 0; writes < 8; writes += 1) {
    const hardware = createHardware();
    const { outbox, killed } = await openOutbox(hardware);
    await outbox.add(flat('a'), { proof: { kind: 'photo' } }, { text: 'pixels', type: 'image/jpeg' });
    const [first] = outbox.all();
    const visit = (stop) => [
      { stop, event: { type: 'checkin' } },
      { stop, proof: first.proof, file: first.file },
      { stop, event: { type: 'outcome' } },
    ];
    async function work() {
      await outbox.addTogether(['b', 'c'].map(flat).flatMap(visit));
      await outbox.remove([first]);
      const [checkIn] = outbox.about('b');
      await outbox.settle(checkIn.id, { state: 'sent' });
      await outbox.forget([checkIn]);
    }
    hardware.writesUntilKill = writes;
    await Promise.race([work(), killed]);

    const after = (await openOutbox(hardware)).outbox;
    const [b, c] = ['b', 'c'].map((id) => after.about(id).filter(({ state }) => state === 'waiting').length);
    counts.add(`${b} ${c}`);
    expect([...hardware.files.values()]).toEqual(['pixels']);
  }
  expect([...counts]).toEqual(['0 0', '3 3', '2 3']);
});
