import { session } from './api/session.js';
import { SessionEndedDialog, SignIn } from './screens/sign-in/SignIn.jsx';
import { Shell } from './shell/Shell.jsx';
import { useCell } from './utils/cell.js';

export function App() {
  const current = useCell(session);
  if (!current) return <SignIn />;
  return (
    <>
      <Shell />
      {!current.token && <SessionEndedDialog email={current.user.email} />}
    </>
  );
}
