import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storageKeys, storageNames } from '../../constants/storageKeys';
import type { Services } from '../services';
import type { Credentials, KeyValueStorage } from '../storage';

const tabCacheStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage).filter((key) => key !== storageKeys.credentials),
  clear: async () => sessionStorage.clear(),
};

/** Keeps the credentials and the read cache for the life of the tab, unless the user chose "Stay signed in". */
export function createBrowserStorage(): Pick<Services, 'credentialStore' | 'cacheStorage'> {
  const persistentCacheStorage = createAsyncStorage(storageNames.cache);
  let isPersistent =
    !sessionStorage.getItem(storageKeys.credentials) && Boolean(localStorage.getItem(storageKeys.credentials));
  const getCredentialStorage = () => (isPersistent ? localStorage : sessionStorage);
  const getCacheStorage = () => (isPersistent ? persistentCacheStorage : tabCacheStorage);
  const readCredentials = () =>
    JSON.parse(getCredentialStorage().getItem(storageKeys.credentials) ?? 'null') as Credentials | null;

  return {
    credentialStore: {
      offersStaySignedIn: true,
      load: async () => readCredentials(),
      async save(credentials, staySignedIn = isPersistent) {
        isPersistent = staySignedIn;
        getCredentialStorage().setItem(storageKeys.credentials, JSON.stringify(credentials));
      },
      async clear() {
        getCredentialStorage().removeItem(storageKeys.credentials);
        isPersistent = false;
      },
      subscribeToChanges(listener) {
        function handleStorageEvent({ key }: StorageEvent) {
          if (isPersistent && key === storageKeys.credentials) {
            listener(readCredentials());
          }
        }
        window.addEventListener('storage', handleStorageEvent);
        return () => window.removeEventListener('storage', handleStorageEvent);
      },
    },
    cacheStorage: {
      getItem: (key) => getCacheStorage().getItem(key),
      setItem: (key, value) => getCacheStorage().setItem(key, value),
      removeItem: (key) => getCacheStorage().removeItem(key),
      getAllKeys: () => getCacheStorage().getAllKeys(),
      clear: () => getCacheStorage().clear(),
    },
  };
}
