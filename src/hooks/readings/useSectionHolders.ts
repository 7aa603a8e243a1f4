import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getSectionHoldersContract,
  type SectionHolder,
} from '../../features/readings/readingContracts';
import { callFunction } from '../../services/firebase/callFunction';
import { useServices } from '../useServices';
import type { ReadingDetail } from './useReadingDetail';

/** The holders' full names, for the organiser. They are never saved on the device. */
export function useSectionHolders(
  { reading, sections }: ReadingDetail,
  isEnabled = true,
): UseQueryResult<SectionHolder[]> {
  const { firebase } = useServices();
  const getTakenAt = ({ sectionNumber }: SectionHolder): number | null | undefined =>
    sections.find((section) => section.sectionNumber === sectionNumber)?.takenAt;

  return useQuery({
    // `takenAt` changes with the holder, so a section never shows its previous holder's name.
    queryKey: ['sectionHolders', reading.id, sections.map((section) => section.takenAt)],
    queryFn: async () => {
      const holders = await callFunction(firebase, getSectionHoldersContract, {
        readingId: reading.id,
      });
      return holders.map((holder) => ({ ...holder, takenAt: getTakenAt(holder) }));
    },
    placeholderData: (previousHolders) =>
      previousHolders?.filter((holder) => holder.takenAt === getTakenAt(holder)),
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
