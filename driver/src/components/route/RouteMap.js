import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutbox, useRoutes, useTracking } from '../../store';
import { useDrawings } from '../hooks/lazyModule';
import { ErrorNotice } from '../ui/Notice';
import { mapMarks } from './mapMarks';
import { StreetMap } from './StreetMap';

/** The route is drawn by itself at once, and streets take its place if they load. With no signal, none are asked for. */
export function RouteMap({ route }) {
  const nextStopId = useRoutes((routes) => routes.nextStopId);
  const units = useRoutes(({ org }) => org?.units);
  const fix = useTracking((tracking) => (tracking.on ? tracking.fix : null));
  const offline = useOutbox((outbox) => outbox.offline);
  const { module: drawings, error } = useDrawings();
  const [hasStreets, setHasStreets] = useState(false);
  const shapes = useMemo(() => ({ ...mapMarks(route, nextStopId), fix }), [route, nextStopId, fix]);

  return (
    <View style={styles.map}>
      {(hasStreets || !offline) && <StreetMap shapes={shapes} shown={hasStreets} onLoad={() => setHasStreets(true)} />}
      {!hasStreets && (
        <View style={StyleSheet.absoluteFill}>
          {drawings ? <drawings.RouteSketch {...shapes} units={units} /> : <ErrorNotice error={error} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
