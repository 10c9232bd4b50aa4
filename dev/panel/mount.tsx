import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { tokenStore } from '../stand-ins/storage';
import { Panel } from './Panel';
import './frame.css';
import './panel.css';

/** The panel is a React root of its own, so that it outlives a crash of the app. */
export async function mountPanel() {
  if (localStorage.getItem('dev-panel') === 'hidden') return;
  const startsSignedOut = !(await tokenStore.get());

  const container = document.createElement('div');
  document.body.append(container);
  // An open sheet traps the focus, and would pull it out of the panel's fields.
  window.addEventListener(
    'focus',
    (event) => event.composedPath().includes(container) && event.stopPropagation(),
    { capture: true },
  );

  createRoot(container).render(
    <QueryClientProvider client={new QueryClient()}>
      <Panel startsSignedOut={startsSignedOut} />
    </QueryClientProvider>,
  );
}
