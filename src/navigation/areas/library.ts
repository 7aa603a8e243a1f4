import { FreeBookDetailScreen } from '../../screens/library/FreeBookDetailScreen';
import type { ScreenLoaders } from '../routes';

export type LibraryRoutes = { FreeBookDetail: { bookId: string } };

export const libraryScreens: ScreenLoaders<LibraryRoutes> = {
  FreeBookDetail: () => FreeBookDetailScreen,
};
