import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { TextSharingService } from '../services';

export const textSharing: TextSharingService = {
  async copyText(text) {
    Clipboard.setString(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
