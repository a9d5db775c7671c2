const TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

/** Resolves to the Mapbox module, or to null with no token: a map without one can crash Android. */
export async function loadMapbox() {
  if (!TOKEN) return null;
  const mapbox = await import('@rnmapbox/maps');
  await mapbox.setAccessToken(TOKEN);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}
