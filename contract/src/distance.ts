import type { Coordinates } from './businesses';

const EARTH_DIAMETER_KM = 12_742;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(to.lat - from.lat) + latitudeScale * computeHaversine(to.lng - from.lng);
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
