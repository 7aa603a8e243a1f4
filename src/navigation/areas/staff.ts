// Owner: lead
import type { ScreenLoaders } from '../routes';

export type StaffRoutes = { StaffHome: undefined };

export const staffScreens: ScreenLoaders<StaffRoutes> = {};
