import { FOUNDATION_SETTINGS_PATH } from '../../../src/features/foundation/foundationSettings';
import {
  saveAudioRecordContract,
  saveFoundationSettingsContract,
  saveFreeBookContract,
  saveHolyDayContract,
  savePaidBookContract,
  saveSayingContract,
} from '../../../src/features/staff/contentContracts';
import { createCallable } from '../common/createCallable';
import { firestore } from '../common/database';
import type { FunctionDependencies } from '../dependencies';
import { saveAudioRecord, saveFreeBook, savePaidBook } from './saveCatalogueItem';
import { saveHolyDay } from './saveHolyDay';
import { saveSaying } from './saveSaying';

export function createStaffFunctions({ getMediaBaseUrl }: FunctionDependencies): object {
  return {
    saveSaying: createCallable(saveSayingContract, saveSaying),
    saveHolyDay: createCallable(saveHolyDayContract, saveHolyDay),
    saveAudioRecord: createCallable(saveAudioRecordContract, (input) =>
      saveAudioRecord(input, getMediaBaseUrl()),
    ),
    saveFreeBook: createCallable(saveFreeBookContract, (input) =>
      saveFreeBook(input, getMediaBaseUrl()),
    ),
    savePaidBook: createCallable(savePaidBookContract, (input) =>
      savePaidBook(input, getMediaBaseUrl()),
    ),
    saveFoundationSettings: createCallable(saveFoundationSettingsContract, async (settings) => {
      await firestore.doc(FOUNDATION_SETTINGS_PATH).set(settings);
      return null;
    }),
  };
}
