import type { ReadingFields } from '../../features/readings/readingContracts';
import { ReadingDetailScreen } from '../../screens/readings/ReadingDetailScreen';
import { ReadingFormScreen } from '../../screens/readings/ReadingFormScreen';
import { ReadingHoldersScreen } from '../../screens/readings/ReadingHoldersScreen';
import { ReadingReportScreen } from '../../screens/readings/ReadingReportScreen';
import type { ScreenLoaders } from '../routes';

export type ReadingsRoutes = {
  ReadingDetail: { readingId: string };
  /** Edits the reading with `readingId`, or creates one without it. */
  ReadingForm: { readingId?: string; initialValues: ReadingFields } | undefined;
  ReadingHolders: { readingId: string };
  ReadingReport: { readingId: string };
};

export const readingsScreens: ScreenLoaders<ReadingsRoutes> = {
  ReadingDetail: () => ReadingDetailScreen,
  ReadingForm: () => ReadingFormScreen,
  ReadingHolders: () => ReadingHoldersScreen,
  ReadingReport: () => ReadingReportScreen,
};
