import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareDialog } from '../services/device';

export const shareDialog: ShareDialog = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async sharePngImage(uri) {
    // The library's file provider does not cover Android's external cache, its default location.
    await Share.open({
      url: uri,
      type: 'image/png',
      // The library appends the extension on Android only.
      filename: Platform.OS === 'android' ? 'rahle' : 'rahle.png',
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
