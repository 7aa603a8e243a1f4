// Owner: prayer
import type * as tr from '../tr/prayerTimes';

export const prayerTimes: typeof tr.prayerTimes = {};

export const prayerTimesErrors: typeof tr.prayerTimesErrors = {};
