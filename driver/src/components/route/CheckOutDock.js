import { useIsFocused } from '@react-navigation/native';
import { words } from '../../i18n';
import { actions, useRoutes } from '../../store';
import { useAction } from '../hooks/useAction';
import { Dock } from '../ui/Dock';
import { MainButton } from '../ui/MainButton';
import { ErrorNotice } from '../ui/Notice';

/** Pinned above the tabs between an outcome and its check-out. `onCheckedOut` gets the next stop's id, or null. */
export function CheckOutDock({ onCheckedOut }) {
  const stopId = useRoutes((routes) => routes.checkOutStopId);
  const { run, error } = useAction();
  const focused = useIsFocused();
  if (!stopId || !focused) return null;

  const checkOut = () => run(async () => onCheckedOut(await actions.checkOut(stopId)));
  return (
    <Dock aboveTabs>
      <ErrorNotice error={error} />
      <MainButton key={stopId} label={words.stops.checkOut} icon="exit-outline" onPress={checkOut} />
    </Dock>
  );
}
