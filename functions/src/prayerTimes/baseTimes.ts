import type { City } from '../../../src/features/prayerTimes/city';
import type { PrayerName } from '../../../src/features/prayerTimes/prayerDay';
import { atan2, tan } from './sphericalGeometry';
import { getHourAngle, getSunPosition } from './sunPosition';

/** Unrounded minutes after 00:00 UTC of one date. */
export type DayTimes = Record<PrayerName, number>;

export type Location = Pick<City, 'latitude' | 'longitude' | 'countryCode'>;

export const MINUTES_PER_DAY = 1440;

/** From this latitude north, `adjustForHighLatitude` applies. */
export const HIGH_LATITUDE = 44.5;

export const IMSAK_ANGLE = 18;
export const REDUCED_NIGHT_ANGLE = 16;
const STANDARD_NIGHT_ANGLE = 17;
const HORIZON_ANGLE = 0.833;

const REDUCED_NIGHT_ANGLE_COUNTRIES = 'AT BA BE CA CH DE DK FI FR GB IS IT LI NL NO RS SE US'.split(
  ' ',
);

/** Diyanet's precautionary margins (temkin), in minutes. */
const MARGINS = { sunrise: -7, noon: 5, afternoon: 4, evening: 7 };

function getNightAngle({ latitude, countryCode }: Location): number {
  return latitude >= HIGH_LATITUDE || REDUCED_NIGHT_ANGLE_COUNTRIES.includes(countryCode)
    ? REDUCED_NIGHT_ANGLE
    : STANDARD_NIGHT_ANGLE;
}

/** A time is infinite on a date when the sun does not cross its altitude. */
export function calculateBaseTimes(location: Location, dayNumber: number): DayTimes {
  const { declination, transit } = getSunPosition(dayNumber, location.longitude);
  const getMinutesFromTransit = (altitude: number): number =>
    getHourAngle(altitude, location.latitude, declination);

  const noon = transit + MARGINS.noon;
  const noonZenithAngle = Math.abs(location.latitude - declination);
  // A shadow is then as long as its object plus its length at the transit.
  const afternoonAltitude = atan2(1, 1 + tan(noonZenithAngle));
  const afternoon = transit + getMinutesFromTransit(afternoonAltitude) + MARGINS.afternoon;
  const halfDayDuration = getMinutesFromTransit(-HORIZON_ANGLE);

  return {
    imsak: transit - getMinutesFromTransit(-IMSAK_ANGLE),
    sunrise: transit - halfDayDuration + MARGINS.sunrise,
    noon,
    afternoon: noonZenithAngle >= 90 ? noon : Math.max(noon, afternoon),
    evening: transit + halfDayDuration + MARGINS.evening,
    night: transit + getMinutesFromTransit(-getNightAngle(location)),
  };
}
