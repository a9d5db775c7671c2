import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** The moves between the lists and a stop that several screens share. */
export function useStopNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    const openStop = (stopId) => navigation.navigate('StopDetail', { stopId });
    function showTab(screen) {
      // Naming a tab costs a second pass over the navigators, and mid-route it is nearly always the one underneath.
      const { index, routes } = navigation.getState();
      const tabs = routes[0].state;
      if (index > 0 && tabs?.routes[tabs.index].name === screen) navigation.popToTop();
      else navigation.navigate('Tabs', { screen }, { pop: true });
    }
    return {
      openStop,
      prepareStop: (stopId) => navigation.isFocused() && navigation.preload('StopDetail', { stopId }),
      showMap: () => navigation.navigate('RouteMap'),
      showLoadCheck: () => navigation.navigate('LoadCheck'),
      showStops: () => showTab('Stops'),
      // Today has the summary after the last stop, and any parcels to collect before the next.
      goOn: (nextStopId) => (nextStopId ? openStop(nextStopId) : showTab('Today')),
    };
  }, [navigation]);
}
