import { Refusal } from '../util/errors.js';

export const wrongSignIn = () => new Refusal(401, 'wrong_sign_in', 'The email or password is wrong.');
export const deactivated = () =>
  new Refusal(401, 'deactivated', 'This account has been deactivated. Ask the office to turn it back on.');
export const wrongPassword = () => new Refusal(422, 'wrong_password', 'The current password is wrong.');
export const unknownPasskey = () =>
  new Refusal(401, 'passkey_refused', 'This passkey was not accepted. Sign in with your password.');
export const badPasskey = () => new Refusal(422, 'passkey_refused', 'The passkey could not be added. Try again.');
export const lastAdmin = () =>
  new Refusal(409, 'last_admin', 'This is the last admin. Make another user an admin first.');
export const emailTaken = () =>
  new Refusal(409, 'email_taken', 'A user with this email already exists.', [
    { field: 'email', message: 'is already in use' },
  ]);
