import { StyleSheet } from 'react-native';
import { loadMapbox } from '../../services/mapbox';
import { colors } from '../../theme';
import { lazyModule } from '../hooks/lazyModule';
import { mapFeatures } from './mapMarks';

const PADDING = { paddingTop: 48, paddingRight: 32, paddingBottom: 48, paddingLeft: 32 };
const LINE = { lineColor: colors.accent, lineWidth: 3, lineJoin: 'round' };
const DISCS = {
  circleRadius: ['get', 'radius'],
  circleColor: ['get', 'fill'],
  circleStrokeColor: ['get', 'ink'],
  circleStrokeWidth: 2,
  circleSortKey: ['get', 'rank'],
};
const LABELS = {
  textField: ['get', 'label'],
  textColor: ['get', 'ink'],
  textSize: 13,
  symbolSortKey: ['*', -1, ['get', 'rank']],
};

const useMapbox = lazyModule(loadMapbox);

/** The route on Mapbox's streets, as a view only. `onLoad` is called once they show, which with no token is never. */
export function StreetMap({ shapes, onLoad }) {
  const { module: mapbox } = useMapbox();
  if (!mapbox) return null;
  const { Camera, CircleLayer, LineLayer, MapView, ShapeSource, SymbolLayer } = mapbox;
  const { bounds, line, points } = mapFeatures(shapes);

  return (
    <MapView style={styles.map} scaleBarEnabled={false} pitchEnabled={false} onDidFinishLoadingMap={onLoad}>
      <Camera defaultSettings={{ bounds: { sw: bounds[0], ne: bounds[1] }, padding: PADDING }} />
      <ShapeSource id="route" shape={line}>
        <LineLayer id="route-line" style={LINE} />
      </ShapeSource>
      <ShapeSource id="stops" shape={points}>
        <CircleLayer id="stop-discs" style={DISCS} />
        <SymbolLayer id="stop-labels" style={LABELS} />
      </ShapeSource>
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
