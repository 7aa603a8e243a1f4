// Owner: prayer
export const prayerTimes = {};

export const prayerTimesErrors = {};
