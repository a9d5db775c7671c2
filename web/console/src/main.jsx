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
import { App } from './App.jsx';
import { Questions } from './components/Questions.jsx';
import { Toast } from './components/Toast.jsx';
import { askBeforeLeaving } from './forms/unsaved.js';
import { cssVariables, theme } from './theme.js';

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
