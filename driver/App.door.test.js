// A round of stops through the app's iOS and Android code, on the real stores. The files that a browser can't run are
// tested here: what the screens ask of the camera, audio and links.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { camera } from 'expo-camera';
import { clipboard } from 'expo-clipboard';
import { disk } from 'expo-file-system';
import { links } from 'expo-linking';
import { Platform } from 'react-native';
import { appGoes, atTheDoor, openApp, savedFiles, shows, showTab, tap, typeCode, wait } from './testing/app';
import { handedOver, makeFlats, tomorrows } from './testing/scripted-server';
import { phone } from './testing/test-device';

jest.mock('./src/services/device', () => require('./testing/test-device'));

describe('At the door', () => {
  test("Navigate gives the system's map the coordinates, labelled with the address", async () => {
    await openApp();
    await tap('Open stop');
    await tap('Navigate');
    const label = '1%20Harbour%20Road%20(rear)';
    expect(links.opened).toEqual([
      Platform.select({
        ios: `https://maps.apple.com/?daddr=43.01,7.5&dirflg=d&q=${label}`,
        android: `google.navigation:q=43.01,7.5&mode=d&title=${label}`,
      }),
    ]);

    links.noApp = true;
    await tap('Navigate');
    shows('No navigation app opened. Use Copy address instead.');
    await tap('Copy address');
    expect(clipboard.text).toBe('1 Harbour Road (rear)');
  });

  test('a save that fails is shown as a failure, and the same tap works once there is room', async () => {
    const server = await atTheDoor();
    phone.hardware.diskFull = true;
    await tap('Complete');
    shows(/^Not saved/);
    phone.hardware.diskFull = false;
    await tap('Complete');
    await tap('Check out');
    shows('Stop 2');
    expect(server.events.map(({ type }) => type)).toEqual(['checkin', 'outcome', 'checkout']);
  });

  test('the scanner takes the raw code, counts camera repeats once and lights the torch', async () => {
    const server = await atTheDoor();
    await tap(/Scan/);
    for (const result of [{ data: 'shortened', raw: 'A1' }, { data: 'A1' }, { data: 'B2', raw: 'null' }]) {
      fireEvent(screen.getByTestId('camera'), 'barcodeScanned', result);
      await wait();
    }
    shows('1 of 2 matched');
    shows('Belongs to stop 2, Customer 2');
    expect(server.events.slice(1).map(({ code }) => code)).toEqual(['A1', 'B2']);

    fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  test("a refused camera leads to the system's settings, and works on return", async () => {
    camera.permission.reset('denied');
    await atTheDoor();
    await tap(/Scan/);
    shows(/You can type the codes instead/);
    await tap('Allow camera');
    expect(links.opened).toEqual(['app-settings:']);

    camera.permission.status = 'granted';
    await appGoes('active');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('photos are brought down to 1600 px on the long edge, never enlarged, and end at five', async () => {
    await atTheDoor();
    await tap(/Add proof/);
    for (const [width, height] of [
      [4032, 3024],
      [3024, 4032],
      [800, 600],
      [1600, 1600],
      [1601, 900],
    ]) {
      camera.picture = { width, height };
      await tap(/Photos/);
      await tap('Take photo');
      await tap('Use photo');
    }
    expect(savedFiles()).toEqual(
      ['1600x1200', '1200x1600', '800x600', '1600x1600', '1600x899'].map((size) => `file:///cache/${size}.jpeg`),
    );
    expect([...disk.files.keys()]).toEqual([]);
    shows('5 of 5 saved');
    expect(screen.queryByRole('button', { name: /Photos/ })).toBeNull();
  });

  test('a signature is placed against the pad, even when the finger passes over another view', async () => {
    await atTheDoor(({ org }) => (org.proofPolicy = { signature: true }));
    await tap(/Required/);
    const pad = screen.getByLabelText('Signature pad');
    act(() => pad.props.onResponderGrant({ nativeEvent: { pageX: 50, pageY: 300, locationX: 30, locationY: 40 } }));
    act(() => pad.props.onResponderMove({ nativeEvent: { pageX: 150, pageY: 320, locationX: 1, locationY: 1 } }));
    await tap('Use "Customer 1"');
    await tap('Save signature');
    shows('Signed by Customer 1');
    expect(savedFiles()).toEqual([expect.stringContaining('d="M30,40L30,40 130,60"')]);
  });
});

describe('A real round', () => {
  const listed = () =>
    screen.getAllByTestId('stop-row').map((row) => within(row).getByText(/^Customer/).props.children);
  const sent = (server) => server.events.map(({ type, stopId }) => [type, stopId?.at(-1)].join(' ').trim());

  test('one tap calls the customer or the office, and a number that is none only shows', async () => {
    await openApp(({ org, route }) => {
      Object.assign(org, { contact: { phone: '020 7946 0018' }, units: 'mi' });
      route.stops[0].order.customerPhone = '+1 718 555 0101';
      route.stops[0].promise = { start: '2027-03-18T10:00:00.000Z', end: '2027-03-18T11:00:00.000Z' };
      Object.assign(route.stops[1].order, {
        customerPhone: 'ask at desk',
        windowStart: '2027-03-18T00:00:00.000Z',
        windowEnd: '2027-03-19T00:00:00.000Z',
      });
    });
    shows('7.5 mi');
    shows(/^Promised 10:00–11:00/);
    await tap('Open stop');
    await tap('Call');
    await tap('Call office');
    expect(links.opened).toEqual(['tel:+17185550101', 'tel:02079460018']);
    await tap('Back');
    await tap(/Customer 2/);
    shows('ask at desk');
    shows('Any time');
    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  test('three flats go to a neighbour together, one of them in part, and a mistyped code is taken back', async () => {
    const server = await openApp(({ route }) => makeFlats(route, 3));
    expect(screen.getAllByText('3 orders at this door')).toHaveLength(2);
    for (const name of ['Open stop', 'Check in', /2 more at this door/, 'Hand over together', /Handover/])
      await tap(name);
    await tap('A neighbour', 'radio');
    for (const name of ['On the left', 'Save', /Scan/]) await tap(name);
    for (const code of ['a1', 'B1', ']C1A2', 'B2', 'A3', 'B33']) await typeCode(code);
    await tap('Take back B33');
    shows('5 of 6 matched');
    for (const name of ['Done', 'Complete 3 orders', 'No, 1 missing']) await tap(name);
    shows('Completed in part');
    shows('Stop 3 · Customer 3');
    await tap('Check out');
    shows('Stop 4');
    const handover = { to: 'neighbour', detail: 'On the left' };
    expect(server.route.stops.slice(0, 3)).toMatchObject(
      [[], [], ['B3']].map((missing) => ({ status: 'Completed', checkOutAt: expect.any(String), handover, missing })),
    );
  });

  test("the load check gives each parcel its stop's number, and a stop is found by reference, name or street", async () => {
    await openApp(({ route }) =>
      Object.assign(route.stops[4].order, { reference: 'WEB-1042', address: '9 Rue Émile' }),
    );
    await tap(/Load check/);
    await typeCode('b5');
    shows('Stop 5');
    await typeCode('Z9');
    await tap('Done');
    shows('11 missing, 1 not for this van');

    await showTab('Stops');
    await tap('Find a stop');
    for (const query of ['web1042', 'customer 5', 'emile', 'a5']) {
      fireEvent.changeText(screen.getByLabelText('Reference, name or street'), query);
      expect(listed()).toEqual(['Customer 5']);
    }
    shows('WEB-1042');
  });

  test('Later, Navigate and a break are said with no extra tap, and the list follows them', async () => {
    const server = await openApp(({ route }) => (route.stops[0].order.windowEnd = '2027-03-18T09:30:00.000Z'));
    await tap('Open stop');
    await tap('Later');
    shows(/^Stop 1 is now last. At .+ it will miss its window/);
    expect(listed().slice(0, 2)).toEqual(['Customer 2', 'Customer 3']);
    await showTab('Today');
    await tap(/Take a break/);
    await tap('30 min');
    shows(/^On a break until 0?9:30/);
    await tap(/Customer 4/);
    await tap('Navigate');
    expect(screen.queryByText(/^On a break/)).toBeNull();
    await tap('Back');
    shows('Heading for stop 4');
    expect(listed().slice(0, 2)).toEqual(['Customer 4', 'Customer 2']);
    expect(sent(server)).toEqual(['later 1', 'break', 'heading 4']);
  });

  test("parcels are collected from another van first, and tomorrow's route is a preview that asks before a check-in", async () => {
    const server = await openApp((script) => {
      handedOver(script.route.stops[1]);
      script.routes.push(tomorrows(script.route));
    });
    shows('From Van 2');
    await tap('Navigate');
    expect(links.opened).toEqual([expect.stringContaining('43.2,7.6')]);
    await tap('Collected');
    shows('Next: stop 1');

    await tap(/Friday 19 March/);
    shows('Preview of your route for Friday 19 March.');
    for (const name of ['Open stop', 'Navigate', 'Check in']) await tap(name);
    shows("Not today's route");
    for (const name of ['Cancel', 'Back', 'Back to today']) await tap(name);
    expect(screen.getByRole('switch', { name: /Tracking/ })).toBeOnTheScreen();
    expect(sent(server)).toEqual(['heading', 'collected']);
  });

  test('a call at the depot is listed in its place, and is next once the stops before it are made', async () => {
    await openApp(({ route }) =>
      Object.assign(handedOver(route.stops[2]), { vehicleId: null, vehicleName: 'the depot', beforeStopId: 'stop-2' }),
    );
    shows('Collect from the depot');
    for (const name of ['Open stop', 'Check in', 'Complete', 'Check out']) await tap(name);
    shows('From the depot');
    expect(screen.queryByText(/^Next: stop/)).toBeNull();
    await tap('Collected');
    shows('Next: stop 2');
  });

  test('a check-in by mistake is still owed, and an outcome far from the door says so', async () => {
    await atTheDoor(({ org, route }) => {
      org.contact = { phone: '020 7946 0018' };
      route.stops.splice(2);
    });
    await act(async () => void phone.emit('fixes', [{ lat: 43.002, lng: 7.5, accuracyM: 10, timestamp: Date.now() }]));
    await wait(15_000);
    shows('You are 890 m from this door.');
    await tap('Complete');
    shows(/^Recorded 890 m from the door/);
    for (const name of ['Check out', 'Check in', 'Reschedule']) await tap(name);
    await tap('Checked in by mistake', 'radio');
    await tap('Reschedule');
    await wait(100);
    shows('1 of 2 done');
    await tap('Check out');
    shows(/^You checked in at stop 2 by mistake/);
    expect(screen.queryByText('Route finished')).toBeNull();
    await tap('Call office');
    expect(links.opened).toEqual(['tel:02079460018']);
  });

  test('a long banner opens to all of it, a cancellation shows on every screen, and Back asks about a photo', async () => {
    const { route } = await openApp();
    route.stops.splice(1);
    route.version += 1;
    await tap('Refresh');
    await tap(/^Route updated/);
    for (const n of [2, 3, 4, 5, 6]) shows(`Customer ${n}`);
    for (const name of ['Got it', 'Open stop', 'Check in', 'Back']) await tap(name);

    route.stops[0].removed = 'cancelled';
    route.version += 1;
    await tap('Refresh');
    for (const name of ['Open stop', /Add proof/, /Photos/, 'Take photo', 'Back']) {
      shows(/^Your dispatcher has cancelled this order/);
      await tap(name);
    }
    shows('Discard this photo?');
  });
});

describe('Voice notes', () => {
  async function startRecording() {
    await atTheDoor();
    await tap(/Add proof/);
    await tap(/Voice note/);
  }

  test('recording stops and saves at 120 s, and plays back through the loudspeaker', async () => {
    await startRecording();
    await wait(125_000);
    expect(savedFiles()).toEqual(['file:///cache/recording.m4a']);
    expect(audio.sessionActive).toBe(false);

    await tap(/2:00 saved/);
    const [player] = audio.players;
    expect(player).toMatchObject({ playing: true, mode: { playsInSilentMode: true } });
    expect(player.mode.allowsRecording).toBeUndefined();
    act(() => player.emit('playbackStatusUpdate', { didJustFinish: true }));
    shows(/Tap to play/);
    expect(player.released).toBe(true);
  });

  test('leaving the app saves what was said, and a take that fails to save is kept to try again', async () => {
    await startRecording();
    await wait(7000);
    phone.hardware.diskFull = true;
    await appGoes('background');
    shows(/^Not saved/);
    phone.hardware.diskFull = false;
    await tap('Try again');
    shows(/0:07 saved/);
  });

  test('a recording that the system breaks off is reported, and nothing is saved', async () => {
    audio.failStop = true;
    await startRecording();
    await tap('Stop and save');
    shows(/^The recording failed/);
    expect(savedFiles()).toEqual([]);
  });

  test('refusing the microphone hides the option, with an explanation', async () => {
    audio.permission.reset('denied');
    await startRecording();
    shows('Voice notes are hidden because the microphone is not allowed.');
    expect(screen.queryByRole('button', { name: /Voice note/ })).toBeNull();
  });
});
