import { SayingDetailScreen } from '../../screens/sayings/SayingDetailScreen';
import { SayingsScreen } from '../../screens/sayings/SayingsScreen';
import type { ScreenLoaders } from '../routes';

export type SayingsRoutes = {
  Sayings: { author: string } | { category: string } | undefined;
  SayingDetail: { sayingId: string };
};

export const sayingsScreens: ScreenLoaders<SayingsRoutes> = {
  Sayings: () => SayingsScreen,
  SayingDetail: () => SayingDetailScreen,
};
