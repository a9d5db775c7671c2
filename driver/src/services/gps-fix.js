/** expo-location and the browser describe a position alike. */
export const fixOf = (coords, timestamp) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  speedMps: coords.speed,
  timestamp,
});
