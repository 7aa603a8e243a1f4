import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { AppError } from '../../../src/features/common/appError';
import { getHijriDate } from '../../../src/features/holyDays/hijriCalendar';
import type { saveHolyDayContract } from '../../../src/features/staff/contentContracts';
import { firestore } from '../common/database';

export async function saveHolyDay({
  id,
  ...fields
}: z.output<typeof saveHolyDayContract.input>): Promise<null> {
  const hijriDate = getHijriDate(fields.gregorianDate);
  if (!hijriDate) {
    const message = `gregorianDate ${fields.gregorianDate} is outside the Hijri table`;
    throw new AppError('dateOutsideCalendar', message);
  }
  const reference = firestore.doc(`holyDays/${id}`);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const changes = {
      ...fields,
      ...(!snapshot.exists && { kind: null }),
      hijriYear: hijriDate.year,
      hijriMonth: hijriDate.month,
      hijriDay: hijriDate.day,
      year: Number(fields.gregorianDate.slice(0, 4)),
      updatedAt: FieldValue.serverTimestamp(),
    };
    transaction.set(reference, changes, { merge: true });
  });
  return null;
}
