import { useEffect } from 'react';
import type { GroupReading } from '../../features/readings/groupReading';
import type { Section } from '../../features/readings/section';
import { logStorageError } from '../../services/deviceStorage';
import { subscribeToReading } from '../../services/firebase/readings';
import { subscribeToSections } from '../../services/firebase/sections';
import {
  getReadingEntry,
  getSectionsEntry,
  recordOpenedReading,
} from '../../services/savedReadings';
import { useLiveQuery, type LiveQueryState } from '../useLiveQuery';
import { useServices } from '../useServices';

export interface ReadingDetail {
  reading: GroupReading;
  sections: Section[];
}

/** A reading with its 30 sections, live and saved on the device. Null if it does not exist. */
export function useReadingDetail(
  readingId: string,
  userId: string,
): LiveQueryState<ReadingDetail | null> {
  const { firebase, storage } = useServices();
  const readingQuery = useLiveQuery({
    queryKey: ['reading', userId, readingId],
    subscribe: (observer) => subscribeToReading(firebase, readingId, observer),
    savedEntry: getReadingEntry(userId, readingId),
  });
  const sectionsQuery = useLiveQuery({
    queryKey: ['sections', userId, readingId],
    subscribe: (observer) => subscribeToSections(firebase, readingId, observer),
    savedEntry: getSectionsEntry(userId, readingId),
  });

  useEffect(() => {
    recordOpenedReading(storage, userId, readingId).catch(logStorageError);
  }, [storage, userId, readingId]);

  const reading = readingQuery.data;
  const sections = sectionsQuery.data;
  return {
    data: reading && sections && { reading, sections },
    error: sectionsQuery.error ?? readingQuery.error,
    isOffline: sectionsQuery.isOffline || readingQuery.isOffline,
    updatedAt: sectionsQuery.updatedAt,
    refetch: () => {
      readingQuery.refetch();
      sectionsQuery.refetch();
    },
  };
}
