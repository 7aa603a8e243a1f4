// Owner: readings
import type { ScreenLoaders } from '../routes';

export type ReadingsRoutes = { ReadingDetail: { readingId: string }; ReadingForm: undefined };

export const readingsScreens: ScreenLoaders<ReadingsRoutes> = {};
