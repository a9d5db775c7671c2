// The whole app through its iOS and Android code, on the real stores. The files that a browser can't run are tested
// here: what the screens ask of the camera, audio, links, the map and the system's permissions.
import { mapbox } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { camera } from 'expo-camera';
import { clipboard } from 'expo-clipboard';
import { disk } from 'expo-file-system';
import { links } from 'expo-linking';
import { Platform } from 'react-native';
import {
  appGoes,
  atTheDoor,
  button,
  flip,
  launchApp,
  openApp,
  savedFiles,
  shows,
  showTab,
  tap,
  wait,
} from './testing/app';
import { device, phone } from './testing/test-device';

jest.mock('./src/services/device', () => require('./testing/test-device'));

describe('Getting started', () => {
  test('the first sign-in warns about the battery, and asks for "while using" before "always"', async () => {
    const grant = (permission) => async () => void (phone.hardware.access = { permission, approximate: false });
    await grant('unasked')();
    jest.spyOn(device.gps, 'ask').mockImplementationOnce(grant('whileUsing'));
    jest.spyOn(device.gps, 'askBackground').mockImplementationOnce(grant('always'));
    await launchApp();

    await tap('Sign in');
    shows('Enter your email.');
    fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse battery');
    await tap('Change server');
    fireEvent.changeText(screen.getByLabelText('Server address'), 'not an address');
    await tap('Sign in');
    shows(/^Enter an address such as/);
    fireEvent.changeText(screen.getByLabelText('Server address'), 'https://vans.example.com');
    await tap('Sign in');

    shows('GPS uses more battery');
    await tap('Continue');
    expect(device.gps.askBackground).not.toHaveBeenCalled();
    await tap('Allow always');
    shows('Hello, Sam');
    expect(phone.hardware.gpsRunning).toBe(false);
    await flip(/Tracking/);
    expect(phone.hardware.gpsRunning).toBe(true);
  });

  test('with no signal and no saved route, it never claims that none was dispatched', async () => {
    const server = await openApp((script) => Object.assign(script, { online: false, routes: [] }));
    shows("Can't reach the server");
    server.online = true;
    await tap('Try again');
    shows('No route dispatched yet');
  });

  test('each partial location permission says what will not work', async () => {
    await openApp();
    for (const [access, text] of [
      [{ permission: 'whileUsing', approximate: false }, /Tracking may stop while this app is in the background/],
      [{ permission: 'always', approximate: true }, /Turn on precise location/],
      [{ permission: 'blocked', approximate: false }, /tracking and ETA are off/],
    ]) {
      phone.hardware.access = access;
      await act(() => phone.emit('front'));
      await wait();
      shows(text);
    }
    await tap('Open settings');
    expect(links.opened).toEqual(['app-settings:']);
  });
});

describe('At the door', () => {
  test("Navigate gives the system's map the coordinates, labelled with the address", async () => {
    await openApp();
    await tap('Open stop');
    await tap('Navigate');
    const label = '1%20Harbour%20Road%20%28rear%29';
    expect(links.opened).toEqual([
      Platform.select({ ios: `maps://?ll=43.01,7.5&q=${label}`, android: `geo:43.01,7.5?q=43.01,7.5(${label})` }),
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
    shows('Stop 2 of 6');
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

describe('The rest of the day', () => {
  test('a changed route raises one banner and one chime, and muting keeps the banner', async () => {
    const { route } = await openApp();
    async function removeLastStop() {
      route.stops.pop();
      route.version += 1;
      await tap('Refresh');
    }
    await removeLastStop();
    shows('Removed Customer 6.');
    expect(audio.players).toMatchObject([{ playing: true, mode: { interruptionMode: 'mixWithOthers' } }]);
    await tap('Dismiss');

    await showTab('Settings');
    await flip(/Alert sound/);
    await showTab('Today');
    await removeLastStop();
    shows('Removed Customer 5.');
    expect(audio.players).toHaveLength(1);
  });

  test('a refused item shows in Settings with its reason, counts in the sign-out warning, and can be retried', async () => {
    const server = await atTheDoor(
      (script) => (script.refusal = { code: 'invalid', message: 'The time is not valid.' }),
    );
    await tap('Back');
    await showTab('Settings, 1 not sent');
    shows(/^Check-in · Customer 1/);
    shows('The time is not valid.');
    await tap('Sign out');
    shows(/^1 item has not been sent/);
    await tap('Stay signed in');

    server.refusal = null;
    await tap('Retry');
    shows('Everything has been sent');
    expect(server.events).toHaveLength(1);
  });

  test('the list folds away the stops before the next one, and says how many of them are open', async () => {
    await openApp(({ route }) => Object.assign(route.stops[4], { status: 'CheckedIn', checkInAt: route.departAt }));
    await showTab('Stops');
    expect(screen.queryByText('Customer 1')).toBeNull();
    await tap('Show 3 earlier stops (3 open)');
    expect(button(/Customer 1/)).toBeOnTheScreen();
  });

  test('with a token the map is Mapbox without telemetry, and the drawing takes over when its tiles fail', async () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
    await openApp();
    await showTab('Stops');
    await tap('Route map');
    expect(mapbox).toEqual({ token: 'pk.test', telemetry: false });
    expect(screen.getByTestId('route').props.shape.geometry.coordinates.slice(0, 2)).toEqual([
      [7.4, 43],
      [7.5, 43.01],
    ]);

    fireEvent(screen.getByTestId('street-map'), 'mapLoadingError');
    expect(screen.getByLabelText('Map of the depot and 6 stops')).toBeOnTheScreen();
  });
});
