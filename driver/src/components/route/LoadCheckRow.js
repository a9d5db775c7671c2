import { matchParcels } from '@route-manager/core/scans';
import { visitedStops } from '@route-manager/core/upcoming';
import { words } from '../../i18n';
import { Row } from '../ui/Row';

/** Offered until the first stop is begun, on a route that lists barcodes. */
export function LoadCheckRow({ route, onPress }) {
  if (visitedStops(route).length > 0) return null;
  const { matched, missing, unexpected } = matchParcels(route.stops, route.loaded);
  const { load } = words;
  const row = { icon: 'barcode-outline', title: load.title, onPress };

  if (matched.length + missing.length === 0) return null;
  if (route.loaded.length === 0) return <Row {...row} detail={load.idle(missing.length)} />;
  const look = missing.length + unexpected.length > 0 ? 'warning' : 'done';
  return <Row {...row} look={look} detail={load.summary(missing.length, unexpected.length)} />;
}
