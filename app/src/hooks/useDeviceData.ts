import { useAccount } from '../auth/useAccount';
import { storageKeys } from '../constants/storageKeys';
import { useServices } from '../platform/useServices';

/** The user's data that stays on the device after sign-out. */
export function useDeviceData() {
  const { deviceStorage } = useServices();
  const userId = useAccount().user.id;
  return {
    async countPendingEntries(): Promise<number> {
      const keys = await deviceStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(storageKeys.getPendingEntryPrefix(userId))).length;
    },
    async deleteDeviceData(): Promise<void> {
      const keys = await deviceStorage.getAllKeys();
      await Promise.all(keys.filter((key) => key.includes(userId)).map((key) => deviceStorage.removeItem(key)));
    },
  };
}
