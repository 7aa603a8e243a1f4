import { onCall } from 'firebase-functions/v2/https';
import { FUNCTIONS_REGION } from '../../src/features/common/callableContract';

/** The benchmarks' baseline for a callable that touches no database. */
export const runEmptyCall = onCall({ region: FUNCTIONS_REGION }, () => null);
