import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { FUNCTIONS_REGION } from '../../../src/features/common/callableContract';
import {
  assignSectionContract,
  closeReadingContract,
  createReadingContract,
  getSectionHoldersContract,
  releaseSectionAsOrganiserContract,
  removeReadingContract,
  setAssignedSectionStateContract,
  updateReadingContract,
} from '../../../src/features/readings/readingContracts';
import { createCallable } from '../common/createCallable';
import { getSectionHolders } from './getSectionHolders';
import { closeReading, createReading, removeReading, updateReading } from './manageReading';
import {
  assignSection,
  releaseSectionAsOrganiser,
  setAssignedSectionState,
} from './organiseSections';
import { refreshReadingSummary } from './refreshReadingSummary';

export function createReadingsFunctions(): object {
  return {
    createReading: createCallable(createReadingContract, createReading),
    updateReading: createCallable(updateReadingContract, updateReading),
    closeReading: createCallable(closeReadingContract, closeReading),
    removeReading: createCallable(removeReadingContract, removeReading),
    getSectionHolders: createCallable(getSectionHoldersContract, getSectionHolders),
    assignSection: createCallable(assignSectionContract, assignSection),
    setAssignedSectionState: createCallable(
      setAssignedSectionStateContract,
      setAssignedSectionState,
    ),
    releaseSectionAsOrganiser: createCallable(
      releaseSectionAsOrganiserContract,
      releaseSectionAsOrganiser,
    ),
    onSectionWritten: onDocumentWritten(
      {
        document: 'readings/{readingId}/sections/{sectionId}',
        region: FUNCTIONS_REGION,
        retry: true,
      },
      ({ params }) => refreshReadingSummary(params.readingId),
    ),
  };
}
