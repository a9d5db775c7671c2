import '@fontsource/dm-sans/800.css';
import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import '@mantine/core/styles.layer.css';
import './styles.css';
import './utils/zod-without-eval.js';
import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { queryClient } from './api/queries.js';
import { session } from './api/session.js';
import { Questions } from './components/Questions.jsx';
import { Toast } from './components/Toast.jsx';
import { askBeforeLeaving } from './forms/unsaved.js';
import { SessionEndedDialog, SignIn } from './screens/sign-in/SignIn.jsx';
import { Shell } from './shell/Shell.jsx';
import { cssVariables, theme } from './theme.js';
import { useCell } from './utils/cell.js';

function App() {
  const current = useCell(session);
  if (!current) return <SignIn />;
  return (
    <>
      <Shell />
      {!current.token && <SessionEndedDialog email={current.user.email} />}
    </>
  );
}

createRoot(document.getElementById('root')).render(
  <MantineProvider theme={theme} cssVariablesResolver={cssVariables} forceColorScheme="light">
    <QueryClientProvider client={queryClient}>
      <Router base="/console" aroundNav={askBeforeLeaving}>
        <App />
        <Questions />
        <Toast />
      </Router>
    </QueryClientProvider>
  </MantineProvider>,
);
