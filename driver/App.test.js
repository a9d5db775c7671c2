// The whole app through its iOS and Android code, on the real stores: signing in, the system's permissions, the map and
// the rest of the day. Work at a stop is in App.door.test.js.
import { mapbox } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { links } from 'expo-linking';
import { Platform } from 'react-native';
import { actions } from './src/store';
import { atTheDoor, button, flip, launchApp, openApp, shows, showTab, tap, wait } from './testing/app';
import { served } from './testing/scripted-server';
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

    shows(/^GPS uses more battery/);
    shows(/collects your location .* even when the app is closed or not in use/);
    expect(screen.queryAllByText('Not now')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
    await tap('Continue');
    expect(device.gps.askBackground).not.toHaveBeenCalled();
    await tap('Continue');
    expect(button('Location is off')).toBeOnTheScreen();
    expect(phone.hardware.gpsRunning).toBe(false);
    await flip(/Tracking/);
    expect(phone.hardware.gpsRunning).toBe(true);
    expect(button('Location is on')).toBeOnTheScreen();
  });

  test.each(['allowing it', 'going on without it'])(
    'a refusal of location gives steps, and ends by %s',
    async (how) => {
      phone.hardware.access = { permission: 'blocked', approximate: false };
      await launchApp();
      await act(() => actions.signIn({ email: 'sam@example.com', password: 'correct horse battery' }));
      await tap('Continue');
      shows(Platform.select({ ios: 'Choose Always', android: 'Choose Allow all the time' }));
      await tap('Open settings');
      expect(links.opened).toEqual(['app-settings:']);

      if (how === 'allowing it') phone.hardware.access = { permission: 'always', approximate: false };
      else await tap('Continue without it');
      await act(() => phone.emit('front'));
      await wait();
      shows('Next: stop 1');
    },
  );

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
    await tap(/^Location is not allowed/);
    await tap('Open settings');
    expect(links.opened).toEqual(['app-settings:']);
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
    shows('Route updated. Removed Customer 6.');
    expect(audio.players).toMatchObject([{ playing: true, mode: { interruptionMode: 'mixWithOthers' } }]);
    await tap('Dismiss');

    await showTab('Settings');
    await flip(/Alert sound/);
    await showTab('Today');
    await removeLastStop();
    shows('Route updated. Removed Customer 5.');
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

  test('a refused item can be discarded after a question, and Sign-in tells of work that is still unsent', async () => {
    const server = await atTheDoor((script) => (script.refusal = { code: 'invalid', message: 'Not valid.' }));
    await tap('Back');
    await showTab('Settings, 1 not sent');
    await tap('Discard');
    shows('Discard this for good?');
    await tap('Discard');
    shows('Everything has been sent');

    server.online = false;
    await showTab('Today');
    for (const name of ['Open stop', 'Check in', 'Back']) await tap(name);
    await showTab('Settings, 1 not sent');
    for (const name of [/Sign out/, 'Sign out']) await tap(name);
    shows(/^This phone has unsent work/);
  });

  test('a route that is given away has not finished', async () => {
    const server = await atTheDoor();
    server.routes = [];
    for (const name of ['Back', 'Refresh', /Customer 1/]) await tap(name);
    server.online = false;
    await tap('Complete');
    await tap('Check out');
    shows('No longer your route');
    expect(screen.queryByText('Route finished')).toBeNull();
  });

  test('the list folds away the stops well before the next one', async () => {
    await openApp(({ route }) => route.stops.slice(0, 4).forEach(served));
    await showTab('Stops');
    expect(screen.queryByText('Customer 1')).toBeNull();
    await tap('Show 3 earlier stops');
    expect(button(/Customer 1/)).toBeOnTheScreen();
  });

  test('with a token the map is Mapbox without telemetry, which takes over from the drawing once it has loaded', async () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
    await openApp();
    await showTab('Stops');
    await tap('Route map');
    expect(mapbox).toEqual({ token: 'pk.test', telemetry: false });
    expect(screen.getByTestId('route').props.shape.geometry.coordinates.slice(0, 2)).toEqual([
      [7.4, 43],
      [7.5, 43.01],
    ]);

    expect(screen.getByLabelText('Map of the depot and 6 stops')).toBeOnTheScreen();
    fireEvent(screen.getByTestId('street-map'), 'didFinishLoadingMap');
    expect(screen.queryByLabelText('Map of the depot and 6 stops')).toBeNull();
  });
});
