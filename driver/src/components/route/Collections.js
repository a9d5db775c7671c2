import { openCollections } from '@route-manager/core/standing';
import { words } from '../../i18n';
import { actions, useTimeline } from '../../store';
import { useTimeText } from '../hooks/useOrgTime';
import { navigateToVan } from '../stop/handOff';
import { showError } from '../ui/Toast';
import { HeroCard } from './HeroCard';

function CollectionCard({ collection }) {
  const { id, vehicleName, stops } = collection;
  const eta = useTimeText(useTimeline((timeline) => timeline?.items.find((item) => item.id === id)?.etaAt));
  const { collect } = words;
  return (
    <HeroCard
      heading={collect.heading}
      title={collect.from(vehicleName)}
      subtitle={collect.stops(stops.map((stop) => stop.number))}
      facts={[eta && words.stops.eta(eta)]}
      main={{ icon: 'navigate', label: words.stop.navigate, guard: true, onPress: () => navigateToVan(collection) }}
      other={{
        icon: 'checkmark',
        label: collect.done,
        guard: true,
        onPress: () => actions.collected(id).catch(showError),
      }}
    />
  );
}

/** A card for each drive to another van, for the parcels of the stops that it has handed over. */
export const Collections = ({ route }) =>
  openCollections(route).map((collection) => <CollectionCard key={collection.id} collection={collection} />);
