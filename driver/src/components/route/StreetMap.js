import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { colors, tones } from '../../theme';
import { boundsOf, inFrame } from '../../utils/mapFit';

const PADDING = { paddingTop: 48, paddingRight: 32, paddingBottom: 48, paddingLeft: 32 };
const LINE = { lineColor: colors.accent, lineWidth: 3, lineJoin: 'round' };
const DISCS = {
  circleRadius: ['case', ['>', ['length', ['get', 'label']], 2], 20, 14],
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

const position = ({ lng, lat }) => [lng, lat];
const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const point = (place, { label, fill, ink, rank = 0 }) => feature('Point', position(place), { label, fill, ink, rank });

/** The route on Mapbox's streets, as a view only. `onFail` is called if the map fails before it has loaded. */
export function StreetMap({ mapbox, depot, line, marks, fix, onFail }) {
  const { Camera, CircleLayer, LineLayer, MapView, ShapeSource, SymbolLayer } = mapbox;
  const [loaded, setLoaded] = useState(false);
  const { north, east, south, west } = boundsOf(inFrame(marks, [depot]));

  const features = [
    point(depot, { label: words.map.depot, fill: colors.text, ink: colors.surface }),
    ...marks.map((mark) => point(mark, mark)),
    ...(fix ? [point(fix, { label: words.map.you, fill: tones.urgent.ground, ink: tones.urgent.text })] : []),
  ];

  return (
    <MapView
      style={styles.map}
      scaleBarEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingMap={() => setLoaded(true)}
      // Later errors are single tiles, which are no reason to take the map away.
      onMapLoadingError={() => loaded || onFail()}
    >
      <Camera defaultSettings={{ bounds: { ne: [east, north], sw: [west, south] }, padding: PADDING }} />
      <ShapeSource id="route" shape={feature('LineString', line.map(position))}>
        <LineLayer id="route-line" style={LINE} />
      </ShapeSource>
      <ShapeSource id="stops" shape={{ type: 'FeatureCollection', features }}>
        <CircleLayer id="stop-discs" style={DISCS} />
        <SymbolLayer id="stop-labels" style={LABELS} />
      </ShapeSource>
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
