import { z } from 'zod';
import { defineCallable } from '../common/callableContract';

/**
 * Creates the missing holy days of every year in the Hijri table, as `{hijriYear}-{kind}`. It
 * leaves existing documents alone, so a day that staff edited or retired stays as it is.
 */
export const fillHolyDaysContract = defineCallable({
  name: 'fillHolyDays',
  role: 'staff',
  input: z.object({}),
  output: z.object({ createdCount: z.int() }),
});
