import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, setGenericPassword } from 'react-native-keychain';
import { createKeychainStore } from './credentialStore';

const CREDENTIALS = { userId: 'user-id', role: 'patient', token: 'secret' };

const store = createKeychainStore(createAsyncStorage('credentialStoreTest'));

beforeEach(() => store.save(CREDENTIALS));

test('saved credentials are loaded', async () => {
  expect(await store.load()).toEqual(CREDENTIALS);
});

test('cleared credentials are not loaded', async () => {
  await store.clear();
  expect(await store.load()).toBeNull();
});

test('the keychain entry does not migrate to another device', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
});
