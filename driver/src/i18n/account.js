import { count } from './grammar';

export const signIn = {
  title: 'Route Manager',
  subtitle: 'Sign in to get your route',
  email: 'Email',
  password: 'Password',
  server: 'Server address',
  serverHint: 'Your dispatcher can give you this.',
  changeServer: 'Change server',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  passkey: 'Use a passkey',
  emailMissing: 'Enter your email.',
  passwordMissing: 'Enter your password.',
  expired: 'Your session has ended. Sign in again, and any unsent work will be sent.',
  roleChanged: "Your account is no longer a driver's. Ask your office. Any unsent work is kept on this phone.",
  unsent: 'This phone has unsent work. It goes when the driver who did it signs in here.',
};

export const trackingNotification = {
  title: 'Tracking your route',
  body: 'Customers can see when you will arrive.',
};

export const location = {
  title: 'Location',
  on: 'Location is on',
  off: 'Location is off',
  heading: 'Share your location on a route',
  why: 'Route Manager collects your location to give customers a live ETA, even when the app is closed or not in use.',
  whyOnScreen: 'Your location gives customers a live ETA. In a browser, it tracks only while this app is on screen.',
  who: 'Your office sees where you are. A customer sees the van only when you are at most one stop away.',
  when: 'It runs only while you work a route, and you can pause it.',
  battery: 'GPS uses more battery. Keep the phone on charge in the van.',
  steps: [
    ['Allow location while using the app', 'Gives customers a live ETA'],
    ['Then allow it all the time', 'Keeps the ETA live while you navigate'],
  ],
  guideHeading: 'How to allow location',
  guide: {
    android: [
      ["Open this app's settings"],
      ['Tap Permissions, then Location'],
      ['Choose Allow all the time', 'Leave Use precise location on, then come back here.'],
    ],
    ios: [
      ["Open this app's settings"],
      ['Tap Location'],
      ['Choose Always', 'Leave Precise Location on, then come back here.'],
    ],
    web: [
      [
        "Open the browser's settings for this site",
        "Tap the icon beside the address. With no address bar, look in the phone's Settings.",
      ],
      ['Set Location to Allow'],
      ['Come back here', 'The app checks again by itself.'],
    ],
  },
  next: 'Continue',
  without: 'Continue without it',
  later: 'Not now',
};

export const install = {
  title: 'Add to home screen',
  prompt: 'Opens like any other app',
  share: 'Tap Share, then Add to Home Screen.',
  menu: "Open the browser's menu, then tap Add to Home screen.",
};

export const reload = {
  update: ['A new version is ready.', 'Update'],
  storage: ['The browser lost its storage. Your saved work is safe.', 'Reload'],
};

export const settings = {
  title: 'Settings',
  tabLabel: (unsent) => `Settings, ${unsent} not sent`,
  onTheRoad: 'On the road',
  account: 'Account',
  directions: 'Directions',
  directionsApps: { phone: "This phone's map app", google: 'Google Maps', waze: 'Waze' },
  sound: 'Alert sound',
  soundOn: 'One chime when your route changes',
  soundOff: 'Muted. The notice still shows.',
  pending: (n) => `Waiting to send: ${n}`,
  allSent: 'Everything has been sent',
  someRefused: 'See what was not accepted, below',
  sending: 'Saved on this phone. Tap to send now.',
  sendsAfterOutcome: 'Saved on this phone. Proof goes once you finish the stop.',
  sendsLater: 'Saved on this phone until there is signal',
  refused: 'Not accepted',
  items: {
    checkin: 'Check-in',
    scan: 'Scan',
    unscan: 'Scan taken back',
    Completed: 'Delivery',
    Rescheduled: 'Reschedule',
    checkout: 'Check-out',
    signature: 'Signature',
    photo: 'Photo',
    note: 'Note',
    voice: 'Voice note',
    discard: 'Discarded proof',
    heading: 'Next stop',
    later: 'Later',
    break: 'Break',
    break_end: 'End of break',
    load: 'Load scan',
    collected: 'Collection',
    unknown: 'Saved item',
  },
  reasons: {
    not_found: 'The server no longer has this on your route. Tell the office about it.',
    proxy_too_large: "The server's connection refuses anything this large. Tell the office, then retry.",
    proxy_refused: "The server's connection refuses this item. Tell the office, then retry.",
  },
  discardQuestion: 'Discard this for good?',
  discardWhy: (what) => `${what}. The office will never get it.`,
  passkey: 'Add a passkey',
  passkeyWhy: 'Sign in with your fingerprint or face',
  passkeyAdded: 'Passkey added',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutPlain: 'Tracking will stop. You need a signal to sign in again.',
  signOutUnsent: (n) =>
    `${count(n, 'item')} ${n === 1 ? 'has' : 'have'} not been sent. Unsent work stays on this phone and goes when you sign in here again.`,
  stay: 'Stay signed in',
};
