/** Resolves to the Mapbox module, or to null with no token: a map without one can crash Android. */
export async function loadMapbox() {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) return null;
  const mapbox = await import('@rnmapbox/maps');
  await mapbox.setAccessToken(token);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}
