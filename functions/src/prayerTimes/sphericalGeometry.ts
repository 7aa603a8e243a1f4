import type { Coordinates } from '../../../src/features/prayerTimes/city';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;

// Trigonometry in degrees.
export const sin = (angle: number): number => Math.sin(angle * RADIANS_PER_DEGREE);
export const cos = (angle: number): number => Math.cos(angle * RADIANS_PER_DEGREE);
export const tan = (angle: number): number => Math.tan(angle * RADIANS_PER_DEGREE);
export const asin = (ratio: number): number => Math.asin(ratio) / RADIANS_PER_DEGREE;
export const acos = (ratio: number): number => Math.acos(ratio) / RADIANS_PER_DEGREE;
export const atan2 = (y: number, x: number): number => Math.atan2(y, x) / RADIANS_PER_DEGREE;

/** The great-circle distance, by the haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    sin((to.latitude - from.latitude) / 2) ** 2 +
    cos(from.latitude) * cos(to.latitude) * sin((to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The earliest of the candidates nearest to `origin`, if any is within `maxDistanceKm`. */
export function findNearest<Candidate extends Coordinates>(
  candidates: Candidate[],
  origin: Coordinates,
  maxDistanceKm = Infinity,
): Candidate | undefined {
  let nearest: Candidate | undefined;
  let nearestDistanceKm = maxDistanceKm;
  for (const candidate of candidates) {
    const distanceKm = getDistanceKm(origin, candidate);
    if (distanceKm < nearestDistanceKm) {
      nearest = candidate;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearest;
}
