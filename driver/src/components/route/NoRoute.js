import { words } from '../../i18n';
import { actions, useRoutes } from '../../store';
import { Message } from '../ui/Message';

/** Why there is no route to show. Only the server's own answer counts as "no route". */
export function NoRoute() {
  const load = useRoutes((routes) => (routes.refreshing ? 'loading' : routes.load));
  const { today } = words;
  const retry = (label) => ({ label, onPress: () => actions.refresh() });

  if (load === 'loading') return <Message title={today.loading} />;
  if (load === 'takenAway')
    return <Message icon="swap-horizontal" title={today.givenAway} body={today.givenAwayBody} />;
  if (load === 'unreachable') {
    return (
      <Message
        icon="cloud-offline-outline"
        title={today.unreachable}
        body={today.unreachableBody}
        action={retry(words.tryAgain)}
      />
    );
  }
  return (
    <Message icon="cafe-outline" title={today.noRoute} body={today.noRouteBody} action={retry(today.checkAgain)} />
  );
}
