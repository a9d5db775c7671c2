import { StyleSheet } from 'react-native';
import { loadMapbox } from '../../services/mapbox';
import { lazyModule } from '../hooks/lazyModule';
import { routeStyle } from './mapMarks';

const PADDING = { paddingTop: 48, paddingRight: 32, paddingBottom: 48, paddingLeft: 32 };

const useMapbox = lazyModule(loadMapbox);

/** The route on Mapbox's streets, as a view only. `onLoad` is called once they show, which with no token is never. */
export function StreetMap({ shapes, onLoad }) {
  const { module: mapbox } = useMapbox();
  if (!mapbox) return null;
  const { Camera, MapView, Style } = mapbox;
  const { bounds, ...style } = routeStyle(shapes);

  return (
    <MapView style={styles.map} scaleBarEnabled={false} pitchEnabled={false} onDidFinishLoadingMap={onLoad}>
      <Camera defaultSettings={{ bounds: { sw: bounds[0], ne: bounds[1] }, padding: PADDING }} />
      <Style json={style} />
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
