// Everything that the app says. Labels shared with the console (statuses, reasons) come from core.
import * as account from './account';
import { duration, minutes } from './grammar';
import * as route from './route';
import * as stop from './stop';

export { describeError } from './errors';

export const words = {
  ...account,
  ...route,
  ...stop,
  back: 'Back',
  callOffice: 'Call office',
  office: 'Office',
  notices: 'Notices',
  gotIt: 'Got it',
  privacy: 'Privacy',
  on: 'On',
  off: 'Off',
  save: 'Save',
  minutes,
  duration,
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  retry: 'Retry',
  tryAgain: 'Try again',
  openSettings: 'Open settings',
  allowInBrowser: "Allow it in your browser's settings for this site.",
  discardQuestion: 'Discard what you entered?',
  discard: 'Discard',
  keep: 'Keep it',
  trouble: {
    title: 'Something went wrong',
    crash: 'Your saved work is safe on this phone.',
    storage: "The app couldn't read this phone's storage. Nothing was deleted.",
  },
};
