import { renderApp } from '../../app/src/platform/web/renderApp';
import { createWebServices } from '../../app/src/platform/web/services';
import { attachLocalSubscriptions } from './localSubscriptions';

renderApp(attachLocalSubscriptions(createWebServices()));
