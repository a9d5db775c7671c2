import { isAhead } from '@route-manager/core/stop-state';
import { words } from '../../i18n';
import { useEta } from '../../store';
import { usePromiseText, useTimeText, useWindowText } from '../hooks/useOrgTime';
import { navigateToStop } from '../stop/handOff';
import { HeroCard } from './HeroCard';

export function NextStopCard({ stop, atDoor, isHeading, onOpen }) {
  const { id: stopId, order, number } = stop;
  const window = useWindowText(order);
  const promise = usePromiseText(stop);
  const eta = useTimeText(useEta(stopId));
  const ahead = isAhead(stop);
  const { today } = words;
  const heading = isHeading ? today.headingTo : today.nextStop;

  return (
    <HeroCard
      heading={ahead ? heading(number) : today.currentStop(number)}
      title={order.address}
      subtitle={order.customerName}
      facts={[
        ahead && eta ? `${window} · ${words.stops.eta(eta)}` : window,
        promise && today.promised(promise),
        atDoor > 1 && words.stops.atDoor(atDoor),
      ]}
      main={{ icon: 'arrow-forward', label: today.openStop, onPress: () => onOpen(stopId) }}
      other={
        ahead && { icon: 'navigate', label: words.stop.navigate, guard: stopId, onPress: () => navigateToStop(stop) }
      }
    />
  );
}
