import { Platform } from 'react-native';
import { registerApp } from '../../app/src/platform/native/registerApp';
import { createNativeServices } from '../../app/src/platform/native/services';
import { attachLocalSubscriptions } from './localSubscriptions';

// The Android emulator reaches the loopback interface of its host at 10.0.2.2.
const DEFAULT_SERVER_URL = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

registerApp(attachLocalSubscriptions(createNativeServices(process.env.MESURA_SERVER_URL ?? DEFAULT_SERVER_URL)));
