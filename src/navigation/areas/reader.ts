// Owner: reader
import type { ScreenLoaders } from '../routes';

export type ReaderRoutes = { Reader: { bookId: string } };

export const readerScreens: ScreenLoaders<ReaderRoutes> = {};
