import { matchParcels, stopExpecting } from '@route-manager/core/scans';
import { useHandover } from '../components/hooks/useHandover';
import { useRouteOf } from '../components/hooks/useStopPlace';
import { Scanner } from '../components/stop/Scanner';
import { showError } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions } from '../store';

/** Scans the parcels of a stop, and of any that are handed over with it. */
export function ScannerScreen({ navigation, stop }) {
  const route = useRouteOf(stop.id);
  const { stops, codes } = useHandover(stop);
  const matches = matchParcels(stops, codes);
  const { scanner } = words;
  const named = (say, owner) => say(route.stops.findIndex(({ id }) => id === owner.id) + 1, owner.order.customerName);

  function ownerOf({ code, stop: owner }) {
    if (owner) return stops.length > 1 && named(words.stops.named, owner);
    const other = route && stopExpecting(route.stops, code);
    return other && named(scanner.belongsTo, other);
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
