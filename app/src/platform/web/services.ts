import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storageNames } from '../../constants/storageKeys';
import type { Services } from '../services';
import { createBrowserStorage } from './browserStorage';
import { DateTimeInput } from './DateTimeInput';
import { DragArea } from './DragArea';
import { filePicker } from './filePicker';
import { files } from './files';
import { loadIconFont } from './iconFont';
import { notifications } from './notifications';
import { SlidingView } from './SlidingView';
import { textSharing } from './textSharing';

export function createWebServices(): Services {
  return {
    serverUrl: window.location.origin,
    ...createBrowserStorage(),
    deviceStorage: createAsyncStorage(storageNames.device),
    files,
    filePicker,
    notifications,
    textSharing,
    DateTimeInput,
    DragArea,
    SlidingView,
    IconFont: loadIconFont(),
  };
}
