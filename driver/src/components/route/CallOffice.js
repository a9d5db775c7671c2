// The ways to call the office. There is none until the org has given a number.
import { callUrl } from '@route-manager/core/call-url';
import { words } from '../../i18n';
import { useRoutes } from '../../store';
import { dial } from '../stop/handOff';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function useOfficeCall() {
  const url = callUrl(useRoutes(({ org }) => org?.contact?.phone));
  return url && { icon: 'call', label: words.callOffice, onPress: () => dial(url) };
}

/** For a header. */
export function CallOffice() {
  const call = useOfficeCall();
  return call && <Button guard {...call} icon="headset-outline" label={words.office} aria-label={call.label} />;
}

/** Only a planner can reopen a stop that was checked in by mistake. `text` says which stops wait for that. */
export const StillOwed = ({ text }) => (
  <Notice icon="arrow-undo-outline" title={words.stops.owed} text={text} action={useOfficeCall()} />
);
