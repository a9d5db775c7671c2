import { matchParcels, stopExpecting } from '@route-manager/core/scans';
import { useHandover } from '../components/hooks/useHandover';
import { Scanner } from '../components/stop/Scanner';
import { showError } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, useRouteOf } from '../store';

/** Scans the parcels of a stop, and of any that are handed over with it. */
export function ScannerScreen({ navigation, stop }) {
  const route = useRouteOf(stop.id);
  const { stops, codes } = useHandover(stop);
  const matches = matchParcels(stops, codes);
  const { scanner } = words;

  function ownerOf({ code, stop: owner }) {
    if (owner) return stops.length > 1 && words.stops.named(owner);
    const other = route && stopExpecting(route.stops, code);
    return other && scanner.belongsTo(other);
  }

  return (
    <Scanner
      title={scanner.count(matches.matched.length, matches.matched.length + matches.missing.length)}
      matches={matches}
      labels={scanner.results}
      empty={scanner.empty}
      ownerOf={ownerOf}
      onScan={(code, options) => actions.scan(stop.id, code, options)}
      onTakeBack={(code) => actions.unscan(stop.id, code).catch(showError)}
      onDone={navigation.goBack}
    />
  );
}
