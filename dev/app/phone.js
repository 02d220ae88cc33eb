import { registerApp } from '../../app/src/platform/native/registerApp';
import { createNativeServices } from '../../app/src/platform/native/services';
import { attachLocalSubscriptions } from './localSubscriptions';

// Android reaches this port of the development machine after `adb reverse tcp:3000 tcp:3000`.
const DEFAULT_SERVER_URL = 'http://localhost:3000';

registerApp(attachLocalSubscriptions(createNativeServices(process.env.MESURA_SERVER_URL ?? DEFAULT_SERVER_URL)));
