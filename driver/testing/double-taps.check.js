// Double-taps every control on every screen and sheet. There is no layout here, so the second tap lands everywhere at
// once: on the same control, and on all that the first tap brought up or uncovered. It must record nothing more.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { links } from 'expo-linking';
import { actions } from '../src/store';
import { launchApp, openApp, reachable, savedFiles, showTab, tap, typeCode, wait } from './app';
import { handedOver, makeFlats, tomorrows } from './scripted-server';
import { network, phone } from './test-device';

jest.mock('../src/services/device', () => require('./test-device'));

const DELAYS_MS = [30, 120, 250, 400, 480];

function fullDay(script) {
  const { org, route } = script;
  org.contact = { phone: '020 7946 0018' };
  route.stops.splice(3);
  makeFlats(route, 2);
  route.stops[0].order.customerPhone = '+1 718 555 0101';
  script.routes.push(tomorrows(route));
}

const open = () => openApp(fullDay);
const type = (label, text) => () => fireEvent.changeText(screen.getByLabelText(label), text);
const choose = (name) => () => tap(name, 'radio');
const tab = (name) => () => showTab(name);

function sign() {
  const pad = screen.getByLabelText('Signature pad');
  act(() => pad.props.onResponderGrant({ nativeEvent: { pageX: 50, pageY: 300, locationX: 30, locationY: 40 } }));
  act(() => pad.props.onResponderMove({ nativeEvent: { pageX: 150, pageY: 320 } }));
}

function changeRoute() {
  network.server.route.stops.pop();
  network.server.route.version += 1;
}

const STOP = [open, 'Open stop'];
const DOOR = [...STOP, 'Check in'];
const PROOF = [...DOOR, /Add proof/];
const SIGNING = [
  () => openApp(({ org }) => (org.proofPolicy = { signature: true })),
  'Open stop',
  'Check in',
  /Required/,
];
const SIGNED = [...SIGNING, sign, 'Use "Customer 1"'];
const PHOTO = [...PROOF, /Photos/, 'Take photo'];
const SCANNED = [...DOOR, /Scan/, () => typeCode('X9')];
const REASON = [...DOOR, 'Reschedule', choose('No access'), type('Note (optional)', 'Gate locked')];

// How to reach each scene: a function to run, or the name of a button to tap.
const SCENES = {
  'Sign-in': [launchApp],
  Today: [open],
  'Today, with parcels to collect': [() => openApp(({ route }) => handedOver(route.stops[0]))],
  'Today, on a break, with a banner': [open, /Take a break/, '15 min', changeRoute, 'Refresh'],
  'The banner, opened': [open, /Take a break/, '15 min', changeRoute, 'Refresh', /^Route updated/],
  'Break lengths': [open, /Take a break/],
  Preview: [open, /Friday 19 March/],
  'Check-in on a later day': [open, /Friday 19 March/, 'Open stop', 'Check in'],
  'Load check': [open, /Load check/, type('Type a code', 'A1')],
  'Stops, with Check out': [...DOOR, 'Complete'],
  'Route map': [open, tab('Stops'), 'Route map'],
  'Stop detail': STOP,
  'Out of sequence': [open, /Customer 3/, 'Check in'],
  'Stop detail, checked in': DOOR,
  'Stop detail, completed': [...DOOR, 'Complete', /^1 /],
  Status: [...DOOR, 'Status'],
  'Also at this door': [...DOOR, /1 more at this door/],
  Handover: [...DOOR, /Handover/, choose('Reception')],
  Reschedule: REASON,
  'Reschedule, closing': [...REASON, 'Close'],
  Scanner: [...SCANNED, type('Type a code', 'A1')],
  "Scans don't match": [...DOOR, /Scan/, () => typeCode('A1'), 'Done', 'Complete'],
  Proof: PROOF,
  Note: [...PROOF, /^Note/, type('Note for the dispatcher', 'Dog')],
  'Voice note': [...PROOF, /Voice note/],
  Signature: SIGNED,
  'Signature, leaving': [...SIGNED, 'Back'],
  'Removing a proof': [...SIGNED, 'Save signature', 'Remove signature'],
  Camera: [...PROOF, /Photos/],
  'Photo preview': PHOTO,
  'Photo, leaving': [...PHOTO, 'Back'],
  Location: [open, 'Location is off'],
  Settings: [open, tab('Settings')],
  Directions: [open, tab('Settings'), /^Directions/],
  'Signing out': [open, tab('Settings'), 'Sign out'],
};

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const handlerOf = (node) => node.props.onPress ?? handlerOf(node.parent);

function controls() {
  const found = reachable().queryAllByRole(/^(button|switch|radio|checkbox|tab)$/);
  return found.map((node) => ({
    node,
    name: node.props.accessibilityLabel ?? textOf(node),
    press: !node.props.accessibilityState?.disabled && handlerOf(node),
  }));
}

const recorded = () => ({
  events: network.server.events.map(({ type: kind, stopId }) => `${kind} ${stopId}`),
  files: savedFiles(),
  links: [...links.opened],
  tracking: phone.hardware.gpsRunning,
});

async function reach(steps) {
  for (const step of steps) await (typeof step === 'function' ? step() : tap(step));
  await wait(500);
}

async function doubleTap(first, before) {
  const wasThere = (control) => before.some(({ node, name }) => node === control.node && name === control.name);
  fireEvent.press(first.node);
  // Nothing is pressed until every delay has been seen, since a second tap would hide what the later ones meet.
  const seconds = new Map();
  let afterOne;
  for (const [index, delay] of DELAYS_MS.entries()) {
    await wait(delay - (DELAYS_MS[index - 1] ?? 0));
    afterOne ??= recorded();
    const met = controls().filter((control) => control.press && (control.node === first.node || !wasThere(control)));
    met.forEach(({ node, press }) => seconds.set(node, press));
  }
  await act(async () => [...seconds.values()].forEach((press) => press()));
  await wait(1000);
  expect({ control: first.name, ...recorded() }).toEqual({ control: first.name, ...afterOne });
}

test.each(Object.entries(SCENES))('%s', async (_scene, steps) => {
  for (let index = 0, count = 1; index < count; index += 1) {
    await reach(steps);
    const before = controls();
    count = before.length;
    await doubleTap(before[index], before);
    screen.unmount();
    await actions.signOut();
  }
});
