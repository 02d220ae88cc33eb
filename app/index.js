import { registerApp } from './src/platform/native/registerApp';
import { createNativeServices } from './src/platform/native/services';

// Babel inlines the variable at build time.
registerApp(createNativeServices(process.env.MESURA_SERVER_URL));
