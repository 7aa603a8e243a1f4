import type { ComponentType } from 'react';
import type { PushClient } from '../features/notifications/pushService';
import type { AudioPlayer } from './audioPlayer';
import type { Haptics, NetworkMonitor, ShareDialog, SplashScreen } from './device';
import type { DeviceStorage, KeyValueStorage } from './deviceStorage';
import type { FileStore } from './fileStore';
import type { FirebaseClient, FirebaseSettings } from './firebase/client';
import type { LocalNotifications } from './localNotifications';
import type { LocationProvider } from './locationProvider';
import type { MediaStore } from './mediaStore';
import type { NativeDatePickerProps, NativeSheetProps } from './nativeComponents';
import type { ReaderWebViewProps } from './readerWebView';
import type { ViewCapture } from './viewCapture';

/** The device's own capabilities: native modules on a phone, browser APIs in the preview. */
export interface DeviceAdapters {
  keyValueStorage: KeyValueStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  splashScreen: SplashScreen;
  shareDialog: ShareDialog;
  fileStore: FileStore;
  audioPlayer: AudioPlayer;
  localNotifications: LocalNotifications;
  locationProvider: LocationProvider;
  viewCapture: ViewCapture;
  NativeSheet: ComponentType<NativeSheetProps>;
  NativeDatePicker: ComponentType<NativeDatePickerProps>;
  ReaderWebView: ComponentType<ReaderWebViewProps>;
}

/** Everything that an entry point passes in. */
export interface Adapters extends DeviceAdapters {
  firebaseSettings: FirebaseSettings;
  mediaStore: MediaStore;
  /** Null while the foundation has no push vendor. */
  pushService: PushClient | null;
  /** The origin of the links that open the app. */
  websiteUrl: string;
}

export interface Services extends Adapters {
  firebase: FirebaseClient;
  storage: DeviceStorage;
}
