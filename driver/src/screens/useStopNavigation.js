import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** The moves between the lists and a stop that several screens share. */
export function useStopNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    const openStop = (stopId) => navigation.navigate('StopDetail', { stopId });
    const showTab = (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
    return {
      openStop,
      showMap: () => navigation.navigate('RouteMap'),
      showStops: () => showTab('Stops'),
      // After the last stop, Today has the summary.
      goOn: (nextStopId) => (nextStopId ? openStop(nextStopId) : showTab('Today')),
    };
  }, [navigation]);
}
