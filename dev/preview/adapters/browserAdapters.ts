import type { DeviceAdapters } from '../../../src/services/services';
import { createBrowserAudioPlayer } from './audioPlayer';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserReaderWebView } from './BrowserReaderWebView';
import { BrowserSheet } from './BrowserSheet';
import { browserNetwork, browserShareDialog, browserStorage } from './device';
import { createBrowserFileStore } from './fileStore';
import { createBrowserLocalNotifications } from './localNotifications';
import { createBrowserLocationProvider } from './locationProvider';
import { createBrowserViewCapture } from './viewCapture';

export function createBrowserAdapters(): DeviceAdapters {
  return {
    keyValueStorage: browserStorage,
    network: browserNetwork,
    // A browser has neither haptics nor a splash screen.
    haptics: { playConfirmation: () => undefined },
    splashScreen: { hide: () => Promise.resolve() },
    shareDialog: browserShareDialog,
    fileStore: createBrowserFileStore(),
    audioPlayer: createBrowserAudioPlayer(),
    localNotifications: createBrowserLocalNotifications(),
    locationProvider: createBrowserLocationProvider(),
    viewCapture: createBrowserViewCapture(),
    NativeSheet: BrowserSheet,
    NativeDatePicker: BrowserDatePicker,
    ReaderWebView: BrowserReaderWebView,
  };
}
