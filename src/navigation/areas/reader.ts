import { ReaderScreen } from '../../screens/reader/ReaderScreen';
import type { ScreenLoaders } from '../routes';

export type ReaderRoutes = { Reader: { bookId: string } };

export const readerScreens: ScreenLoaders<ReaderRoutes> = { Reader: () => ReaderScreen };
