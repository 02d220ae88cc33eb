import { renderApp } from '../src/platform/web/renderApp';
import { createWebServices } from '../src/platform/web/services';

renderApp(createWebServices());
