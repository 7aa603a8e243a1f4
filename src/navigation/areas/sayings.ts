// Owner: lead
import type { ScreenLoaders } from '../routes';

export type SayingsRoutes = { Sayings: undefined; SayingDetail: { sayingId: string } };

export const sayingsScreens: ScreenLoaders<SayingsRoutes> = {};
