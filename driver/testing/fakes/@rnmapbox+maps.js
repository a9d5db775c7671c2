// Mapbox's components as plain views. Like the real one on Android, a map with no token crashes.
import { View } from 'react-native';

export const mapbox = { token: null, telemetry: true };

export const setAccessToken = async (token) => (mapbox.token = token);
export const setTelemetryEnabled = (enabled) => void (mapbox.telemetry = enabled);

export function MapView(props) {
  if (!mapbox.token) throw new Error('Using MapView requires providing a valid access token');
  return <View testID="street-map" {...props} />;
}

export const Style = ({ json }) =>
  Object.entries(json.sources).map(([id, { data }]) => <View key={id} testID={id} shape={data} />);

export const Camera = () => null;
