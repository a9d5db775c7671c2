// The real library on a fake of its native module.
import { Platform } from 'react-native';
import { passkeys } from './passkeys';

const native = { isSupported: () => true, create: jest.fn(), get: jest.fn() };

test('where the native module is missing, passkeys are not offered and nothing crashes', async () => {
  expect(passkeys.isSupported()).toBe(false);
  await expect(passkeys.get({})).rejects.toMatchObject({ code: 'passkey_unsupported' });
});

describe('with the native module', () => {
  beforeAll(() => {
    globalThis.expo.modules.ReactNativePasskeys = native;
  });

  test('a new passkey comes back as plain WebAuthn JSON', async () => {
    const response = { clientDataJSON: 'c', attestationObject: 'a' };
    native.create.mockResolvedValue({
      id: 'k',
      response: { ...response, transports: null },
      clientExtensionResults: null,
    });
    const credential = await passkeys.create({ challenge: 'x', extensions: { credProps: true } });
    expect(native.create).toHaveBeenCalledWith({ challenge: 'x' });
    expect(credential).toStrictEqual({ id: 'k', response, clientExtensionResults: {} });
  });

  test('closing the sheet is told apart from a failure', async () => {
    const cancelled = Platform.select({
      ios: { code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed. (error 1001.)' },
      android: { code: 'Passkey Get', message: 'UserCancelled' },
    });
    native.get
      .mockRejectedValueOnce(cancelled)
      .mockRejectedValueOnce({ code: 'Passkey Get', message: 'NoCredentials' });
    await expect(passkeys.get({})).rejects.toMatchObject({ code: 'passkey_cancelled' });
    await expect(passkeys.get({})).rejects.toMatchObject({ code: 'passkey_failed' });
  });
});
