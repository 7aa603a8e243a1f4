import type { NetworkMonitor, ShareDialog } from '../../../src/services/device';
import type { KeyValueStorage } from '../../../src/services/deviceStorage';

export const browserStorage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, localStorage.getItem(key)])),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeMany: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
};

export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** Desktop browsers have no share dialog: text goes to the clipboard, an image is downloaded. */
export const browserShareDialog: ShareDialog = {
  shareText: (message) => navigator.clipboard.writeText(message),
  async sharePngImage(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'rahle.png' }).click();
  },
};
