// What reaches the phone's native networking, through axios and React Native's own XMLHttpRequest and FormData.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: () => ({ remove: jest.fn() }), sendRequest: jest.fn(), abortRequest: jest.fn() },
}));
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const { sendRequest } = require('react-native/Libraries/Network/RCTNetworking').default;
const { driverCalls } = require('./api');
const { createHttp } = require('./http');

/** Makes a call, and gives what the native side was asked to send. */
function sentBy(call) {
  const request = createHttp({
    device: { now: () => 0, later: () => jest.fn() },
    clock: { stamp: () => ({ at: new Date(0).toISOString(), era: 0 }) },
    serverUrl: () => 'https://depot.test',
  });
  return new Promise((resolve) => {
    sendRequest.mockImplementation((method, _name, url, headers, body, _type, _incremental, timeout) =>
      resolve({ method, url, headers, body, timeout }),
    );
    call(driverCalls((options) => request({ ...options, token: 'abc' })));
  });
}

test('a proof goes as a form with its file last, no Content-Type of ours and no limit on the whole call', async () => {
  const file = { uri: 'file:///proofs/a.jpg', name: 'a.jpg', type: 'image/jpeg' };
  const { headers, body, timeout } = await sentBy((api) =>
    api.sendProof({ id: 'a', attempt: 1, text: undefined }, file),
  );
  expect(body.getParts()).toMatchObject([{ string: 'a' }, { string: '1' }, { fieldName: 'file', uri: file.uri }]);
  expect(headers).not.toHaveProperty('content-type');
  expect(timeout).toBe(0);
});

test("an event carries the token and the phone's clock, with a timeout that needs no JavaScript timer", async () => {
  expect(await sentBy((api) => api.sendEvent('s1', { type: 'checkin' }))).toMatchObject({
    method: 'POST',
    url: 'https://depot.test/stops/s1/events',
    headers: { authorization: 'Bearer abc', 'x-device-time': '1970-01-01T00:00:00.000Z' },
    body: '{"type":"checkin"}',
    timeout: 15_000,
  });
});
