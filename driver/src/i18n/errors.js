// A sentence for each failure that the phone itself can name. Any other code comes with the server's own sentence.
const PROOF_NAMES = { signature: 'a signature', photo: 'a photo' };
const named = (kinds) => kinds.map((kind) => PROOF_NAMES[kind]).join(' and ');

const SENTENCES = {
  wrong_sign_in: 'That email and password do not match.',
  not_a_driver: 'This app is for drivers. Planners sign in to the console.',
  too_many: ({ retryAfterSec = 60 }) => `Too many tries. Wait ${Math.ceil(retryAfterSec / 60)} min, then try again.`,
  unreachable: "Can't reach the server. Check your signal and try again.",
  no_server: 'Enter the server address.',
  bad_server_url: 'Enter an address such as https://routes.example.com',
  keychain: "This phone's secure storage is not available. Unlock the phone and try again.",
  passkey_failed: "The passkey didn't work. Try again, or use your password.",
  passkey_unsupported: "This phone can't use passkeys with this server.",
  passkey_exists: 'This phone already has a passkey for your account.',
  not_saved: "Not saved: this phone's storage may be full. Free some space and try again.",
  storage_lost: 'Not saved: the browser lost its storage. Reload the app and try again.',
  stop_changed: 'This stop has just changed, so nothing was recorded.',
  signed_out: 'You have been signed out.',
  no_route: 'There is no route to track.',
  empty: 'There is nothing to save yet.',
  stroke_missing: 'Ask them to sign in the box.',
  name_missing: "Enter the signer's name.",
  reason_missing: 'Choose a reason.',
  handover_missing: 'Choose who or where first.',
  nothing_handed_over: 'If none of this order was handed over, tap Reschedule.',
  too_long: ({ limit }) => `Too long: the limit is ${limit}.`,
  too_many_photos: ({ limit }) => `A stop can have ${limit} photos at most.`,
  proof_missing: ({ kinds }) => `This stop needs ${named(kinds)} first.`,
  proof_elsewhere: ({ kinds }) => `The other orders need ${named(kinds)} taken on this phone.`,
  file_missing: 'Its file is no longer on this phone.',
  unreadable: "It can't be read from this phone's storage.",
  no_navigation_app: 'No navigation app opened. Use Copy address instead.',
  call_failed: "This device can't make calls.",
  link_failed: "That link wouldn't open.",
  copy_failed: "The address couldn't be copied.",
  photo_failed: "The photo wasn't taken. Try again.",
  recording_failed: 'The recording failed. Check that no call is using the microphone, and try again.',
  playback_failed: "The recording wouldn't play.",
  load_failed: "This part of the app didn't load. Check your signal and open it again.",
};

export function describeError({ code, details, message }) {
  const sentence = SENTENCES[code] ?? (message || 'Something went wrong. Try again.');
  return typeof sentence === 'function' ? sentence(details ?? {}) : sentence;
}
