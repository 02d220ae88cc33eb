import './configureZod';
import './global.css';
import { createRoot } from 'react-dom/client';
import { registerSW as registerServiceWorker } from 'virtual:pwa-register';
import { App } from '../../../App';
import { i18n } from '../../i18n';
import type { Services } from '../services';
import { handleSpaceKey } from './spaceKey';

/** The service worker downloads every screen and the food table, which must not compete with the first screen. */
const SERVICE_WORKER_DELAY_MS = 2000;

export function renderApp(services: Services): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  document.documentElement.lang = i18n.language;
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  document.addEventListener('keydown', handleSpaceKey);
  createRoot(container).render(<App services={services} />);
  setTimeout(() => registerServiceWorker(), SERVICE_WORKER_DELAY_MS);
}
