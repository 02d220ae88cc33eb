import './configureZod';
import './global.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import { i18n } from '../../i18n';
import type { Services } from '../services';

export function renderApp(services: Services): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  document.documentElement.lang = i18n.language;
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  createRoot(container).render(<App services={services} />);
}
