import { memo, useEffect } from 'react';
import { showToast } from '../components/ui/Toast';
import { words } from '../i18n';
import { useSession, useStop } from '../store';

/** Gives a screen the stop that its route names, fresh for each stop, and leaves it if the planner takes the stop away. */
export const withStop = (StopScreen) => {
  const Screen = memo(StopScreen);
  return function WithStop({ navigation, route }) {
    const stop = useStop(route.params.stopId);
    const signedIn = useSession((session) => session.status === 'signedIn');
    const gone = signedIn && !stop;

    useEffect(() => {
      if (!gone || !navigation.isFocused()) return;
      showToast(words.stop.gone);
      navigation.popTo('Tabs', { screen: 'Stops' });
    }, [gone, navigation]);

    return stop ? <Screen key={stop.id} navigation={navigation} stop={stop} /> : null;
  };
};
