import Share from 'react-native-share';
import type { ShareDialog } from '../services/device';

export const shareDialog: ShareDialog = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async sharePngImage(uri) {
    await Share.open({ url: uri, type: 'image/png', failOnCancel: false });
  },
};
