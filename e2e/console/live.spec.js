import { HOUR } from '@route-manager/core/time';
import { dispatchedDay } from '../../server/testing/day.js';
import { driving } from '../../server/testing/driving.js';
import { createFakeMailer } from '../../server/testing/fake-mailer.js';
import {
  DESK,
  dialog,
  expectDrawn,
  expectPlays,
  openScreen,
  openStop,
  press,
  routeCard,
  signInToConsole,
} from '../support/console.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const mailer = Object.assign(createFakeMailer(), { down: true });
test.use({ ...DESK, serverOptions: { mailer } });

const SIGNATURE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="150"><path d="M20 100 120 40 280 90" stroke="#222"/></svg>';

/** Half a second of a tone, recorded by the browser as the driver's app would. */
async function recordTone(page) {
  const bytes = await page.evaluate(async () => {
    const audio = new AudioContext();
    const [tone, output] = [audio.createOscillator(), audio.createMediaStreamDestination()];
    tone.connect(output);
    tone.start();
    const recorder = new MediaRecorder(output.stream);
    const chunks = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data) === 5 && recorder.stop();
    recorder.start(100);
    await new Promise((resolve) => (recorder.onstop = resolve));
    await audio.close();
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('the signature, photo and note are really drawn, and the recording plays', async ({ page, server }) => {
  const { admin, driver, stops } = await dispatchedDay(server, { stops: 1 });
  const [stop] = stops;
  const van = driving(driver, server.clock);
  await signInToConsole(page, admin);
  const photo = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 640, height: 480 } });
  const lateId = crypto.randomUUID();

  await van.checkIn(stop);
  await van.prove(stop, { kind: 'signature', signerName: 'I. Brandt', file: SIGNATURE });
  await van.prove(stop, { kind: 'note', text: 'Left at number 36.' });
  await van.prove(stop, { kind: 'voice', durationSec: 1, file: await recordTone(page) });
  await van.complete(stop, { proofIds: [lateId] });

  const panel = await openStop(page, 'Customer 1');
  await expect(panel).toContainText('Proof uploading');
  await van.prove(stop, { id: lateId, kind: 'photo', file: photo });

  expect(await expectDrawn(panel, 'Signature of I. Brandt')).toEqual({ width: 300, height: 150 });
  await expectPlays(panel);
  await expect(panel).toContainText('Left at number 36.');
  expect(await expectDrawn(panel, 'Photo')).toEqual({ width: 640, height: 480 });
  await expect(panel).not.toContainText('Proof uploading');
  await expect(panel.getByRole('link')).toHaveAttribute('href', (await admin.get(`/stops/${stop.id}`)).trackingUrl);
  await expectAccessible(page);

  await panel.getByRole('img', { name: 'Photo' }).click();
  await expectDrawn(dialog(page, 'Photo of the delivery'), 'Photo');
  await page.keyboard.press('Escape');
  await press(panel, 'Reopen');
  await press(dialog(page, 'Reopen this stop?'), 'Reopen');
  await expect(panel.getByText('Pending', { exact: true })).toBeVisible();
  await expect(panel).toContainText(/Signed by I\. Brandt.*attempt 1/);
});

test('Live flags a failed email, a scan mismatch, a collision and a mistaken check-in, which one click reopens', async ({
  page,
  server,
}) => {
  const { admin, driver, stops } = await dispatchedDay(server, { stops: 3 });
  const emailStatus = async () => {
    server.clock.advance(HOUR / 4);
    await server.services.mail.drain();
    return (await admin.get(`/stops/${stops[0].id}`)).notifications[0].status;
  };
  await expect.poll(emailStatus, { intervals: [10] }).toBe('failed');
  const van = driving(driver, server.clock);
  await van.checkIn(stops[0]);
  await van.scan(stops[0], 'X9');
  await van.complete(stops[0]);
  await admin.delete(`/orders/${stops[1].orderId}`);
  await van.deliver(stops[1]);
  await van.checkIn(stops[2]);
  await van.reschedule(stops[2], { reason: 'checked_in_by_mistake' });

  await signInToConsole(page, admin);
  await openScreen(page, 'Live');
  const attention = page.getByRole('group', { name: 'Needs attention' });
  await expect(attention.getByRole('heading')).toHaveText([
    'Checked in by mistake (1)',
    'Scan mismatch (1)',
    'Email failed (3)',
    'Worked after cancelling (1)',
  ]);
  await press(attention, 'Reopen');
  await expect(routeCard(page, 'Van 1').getByRole('listitem').last()).toContainText(/Pending.*ETA/);

  await press(attention, 'All seen: Email failed');
  await expect(attention.getByRole('heading')).toHaveCount(2);

  await routeCard(page, 'Scan mismatch').getByText(stops[0].order.customerName).click();
  await expect(page.getByRole('region', { name: 'Customer tracking' })).toContainText('Failed after 4 attempts.');
  await expect(page.getByRole('region', { name: 'Items' })).toContainText(
    `UnexpectedX9Missing${stops[0].order.barcodes[0]}`,
  );
  await page.getByRole('button', { name: 'Send again' }).first().click();
  await expect.poll(async () => (await admin.get(`/stops/${stops[0].id}`)).notifications[0]?.status).not.toBe('failed');
});
