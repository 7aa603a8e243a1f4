import type { DeviceAdapters } from '../services/services';
import { createKeyValueStorage } from './asyncStorage';
import { createAudioPlayer } from './audioPlayer';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { createLocalNotifications } from './localNotifications';
import { createLocationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeSheet } from './NativeSheet';
import { createNetworkMonitor } from './network';
import { ReaderWebView } from './ReaderWebView';
import { shareDialog } from './shareDialog';
import { splashScreen } from './splashScreen';
import { createViewCapture } from './viewCapture';

export function createNativeAdapters(): DeviceAdapters {
  return {
    keyValueStorage: createKeyValueStorage(),
    network: createNetworkMonitor(),
    haptics,
    splashScreen,
    shareDialog,
    fileStore: createFileStore(),
    audioPlayer: createAudioPlayer(),
    localNotifications: createLocalNotifications(),
    locationProvider: createLocationProvider(),
    viewCapture: createViewCapture(),
    NativeSheet,
    NativeDatePicker,
    ReaderWebView,
  };
}
