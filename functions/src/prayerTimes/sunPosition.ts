import { acos, asin, atan2, cos, sin } from './sphericalGeometry';

export interface SunPosition {
  /** In degrees. */
  declination: number;
  /** In minutes after 00:00 UTC. */
  transit: number;
}

const J2000_DAY_NUMBER = 10957.5;
const MINUTES_PER_DEGREE = 4;

/** Maps an angle to -180..180. */
function wrapAngle(angle: number): number {
  return angle - 360 * Math.round(angle / 360);
}

/** Diyanet takes the position once, at 00:00 UTC, and does not iterate to each event's time. */
export function getSunPosition(dayNumber: number, longitude: number): SunPosition {
  const elapsedDays = dayNumber - J2000_DAY_NUMBER;
  const meanAnomaly = 357.529 + 0.98560028 * elapsedDays;
  const meanLongitude = 280.459 + 0.98564736 * elapsedDays;
  const eclipticLongitude = meanLongitude + 1.915 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly);
  const obliquity = 23.439 - 0.00000036 * elapsedDays;
  const rightAscension = atan2(cos(obliquity) * sin(eclipticLongitude), cos(eclipticLongitude));
  const equationOfTime = MINUTES_PER_DEGREE * wrapAngle(meanLongitude - rightAscension);
  return {
    declination: asin(sin(obliquity) * sin(eclipticLongitude)),
    transit: 720 - MINUTES_PER_DEGREE * longitude - equationOfTime,
  };
}

/**
 * Minutes between the transit and the sun's crossing of `altitude`: Infinity if it stays above
 * that altitude all day, and -Infinity if it stays below.
 */
export function getHourAngle(altitude: number, latitude: number, declination: number): number {
  const cosine =
    (sin(altitude) - sin(latitude) * sin(declination)) / (cos(latitude) * cos(declination));
  if (Math.abs(cosine) > 1) {
    return cosine < 0 ? Infinity : -Infinity;
  }
  return MINUTES_PER_DEGREE * acos(cosine);
}
