import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { storageKeys } from '../../constants/storageKeys';
import type { Credentials, CredentialStore, KeyValueStorage } from '../storage';

const service = storageKeys.credentials;

export function createKeychainStore(deviceStorage: KeyValueStorage): CredentialStore {
  async function clear() {
    await resetGenericPassword({ service });
  }

  return {
    offersStaySignedIn: false,
    async load() {
      // The iOS keychain survives an uninstall and `deviceStorage` does not, so a missing marker means a reinstall.
      if ((await deviceStorage.getItem(storageKeys.installMarker)) === null) {
        await clear();
        return null;
      }
      const entry = await getGenericPassword({ service });
      return entry ? (JSON.parse(entry.password) as Credentials) : null;
    },
    async save(credentials) {
      await setGenericPassword(credentials.userId, JSON.stringify(credentials), {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await deviceStorage.setItem(storageKeys.installMarker, 'true');
    },
    clear,
  };
}
