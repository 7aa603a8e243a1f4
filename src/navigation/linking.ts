import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { withTimeout } from '../features/common/withTimeout';
import type { RootRoutes } from './routes';

const INITIAL_URL_TIMEOUT_MS = 2_000;

export function createLinking(websiteUrl: string): LinkingOptions<RootRoutes> {
  return {
    prefixes: ['rahle://', websiteUrl],
    // The default drops a link that takes over 150 ms to read, as it can at a cold start.
    getInitialURL: () =>
      withTimeout(Linking.getInitialURL(), INITIAL_URL_TIMEOUT_MS).catch(() => null),
    // An id with an encoded slash would address another Firestore path.
    filter: (url) => !/%2f/i.test(url),
    config: {
      // Puts the tabs under a linked screen, so that "back" stays in the app.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Home: '',
            Readings: 'readings',
            Times: 'times',
            Library: 'library',
            Profile: 'profile',
          },
        },
        ReadingDetail: 'readings/:readingId',
        FreeBookDetail: 'books/:bookId',
        Reader: 'books/:bookId/read',
        HolyDays: 'holy-days',
        HolyDayDetail: 'holy-days/:holyDayId',
        Sayings: 'sayings',
        SayingDetail: 'sayings/:sayingId',
        MyOrders: 'orders',
        OrderDetail: 'orders/:orderId',
        Notifications: 'notifications',
        NotificationSettings: 'notifications/settings',
        PrivacyNotice: 'privacy',
      },
    },
  };
}
