import { loadMapbox } from './mapbox';

jest.mock('@rnmapbox/maps', () => {
  throw new Error('@rnmapbox/maps native code not available');
});

test('With no token Mapbox is never loaded, so the app runs where its native half is missing', async () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  expect(await loadMapbox()).toBeNull();
});
