import { NoRoute } from '../components/route/NoRoute';
import { RouteMap } from '../components/route/RouteMap';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { words } from '../i18n';
import { useRoutes } from '../store';

export function RouteMapScreen({ navigation }) {
  const route = useRoutes((routes) => routes.route);
  return (
    <Screen head={<Header title={words.map.title} subtitle={words.map.subtitle} onBack={navigation.goBack} />}>
      {route ? <RouteMap route={route} /> : <NoRoute />}
    </Screen>
  );
}
