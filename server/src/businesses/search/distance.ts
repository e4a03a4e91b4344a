import type { Coordinates } from '@chamberline/contract/businesses';
import { type Entry, type EntryTable, HAS_COORDINATES } from './entry-table';
import { selectPage } from './select-page';

type Point = Pick<Entry, 'x' | 'y' | 'z'>;

export interface RankedEntry {
  position: number;
  distanceKm: number | null;
}

const EARTH_RADIUS_KM = 6371;
/** One unit is 6 mm on the ground. */
const SPHERE_RADIUS = 2 ** 30;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Chord length orders points as great-circle distance does, and needs no trigonometry. */
export function convertToPoint({ lat, lng }: Coordinates): Point {
  const parallelRadius = SPHERE_RADIUS * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: Math.round(parallelRadius * Math.cos(lng * RADIANS_PER_DEGREE)),
    y: Math.round(parallelRadius * Math.sin(lng * RADIANS_PER_DEGREE)),
    z: Math.round(SPHERE_RADIUS * Math.sin(lat * RADIANS_PER_DEGREE)),
  };
}

function convertToKilometres(squaredChord: number): number | null {
  if (squaredChord === Number.MAX_VALUE) return null;
  const angle = 2 * Math.asin(Math.min(1, Math.sqrt(squaredChord) / (2 * SPHERE_RADIUS)));
  return Math.round(angle * EARTH_RADIUS_KM * 1000) / 1000;
}

function computeSquaredChords(
  entries: EntryTable,
  positions: Int32Array,
  origin: Point,
): Float64Array {
  const { attributes, x, y, z } = entries.columns;
  const squaredChords = new Float64Array(positions.length);
  for (let index = 0; index < positions.length; index += 1) {
    const position = positions[index]!;
    const deltaX = x[position]! - origin.x;
    const deltaY = y[position]! - origin.y;
    const deltaZ = z[position]! - origin.z;
    squaredChords[index] =
      attributes[position]! & HAS_COORDINATES
        ? deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ
        : Number.MAX_VALUE;
  }
  return squaredChords;
}

/** Returns one page of `positions`, nearest first. Equal distances are in name order. */
export function selectNearestPage(
  entries: EntryTable,
  positions: Int32Array,
  origin: Coordinates,
  page: number,
): RankedEntry[] {
  const squaredChords = computeSquaredChords(entries, positions, convertToPoint(origin));
  const indexes = positions.map((_position, index) => index);
  const compareIndexes = (left: number, right: number): number =>
    squaredChords[left]! - squaredChords[right]! || positions[left]! - positions[right]!;
  return selectPage(indexes, page, compareIndexes).map((index) => ({
    position: positions[index]!,
    distanceKm: convertToKilometres(squaredChords[index]!),
  }));
}
