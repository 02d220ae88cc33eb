import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { storageNames } from '../../constants/storageKeys';
import type { Services } from '../services';
import { createKeychainStore } from './credentialStore';
import { DateTimeInput } from './DateTimeInput';
import { DragArea } from './DragArea';
import { filePicker } from './filePicker';
import { createFileService } from './files';
import { notifications } from './notifications';
import { SlidingView } from './SlidingView';
import { textSharing } from './textSharing';

export function createNativeServices(serverUrl: string): Services {
  const deviceStorage = createAsyncStorage(storageNames.device);
  return {
    serverUrl,
    credentialStore: createKeychainStore(deviceStorage),
    cacheStorage: createAsyncStorage(storageNames.cache),
    deviceStorage,
    files: createFileService(),
    filePicker,
    notifications,
    textSharing,
    DateTimeInput,
    DragArea,
    SlidingView,
    IconFont: MaterialDesignIcons,
  };
}
