// The ways to call the office. There is none until the org has given a number.
import { callUrl } from '@route-manager/core/call-url';
import { words } from '../../i18n';
import { useRoutes } from '../../store';
import { dial } from '../stop/handOff';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

function useOfficeCall() {
  const url = callUrl(useRoutes(({ org }) => org?.contact?.phone));
  return url && { icon: 'headset-outline', label: words.callOffice, onPress: () => dial(url) };
}

/** For the band. */
export function CallOffice() {
  const call = useOfficeCall();
  return call && <IconButton guard {...call} />;
}

/** Only a planner can reopen a stop that was checked in by mistake. `text` says which stops wait for that. */
export const StillOwed = ({ text }) => (
  <Notice icon="arrow-undo-outline" title={words.stops.owed} text={text} action={useOfficeCall()} />
);
