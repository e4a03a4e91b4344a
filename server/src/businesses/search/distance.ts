import type { Coordinates } from '@chamberline/contract/businesses';
import { PAGE_SIZE } from '@chamberline/contract/lists';
import quickselect from 'quickselect';
import { type Entry, type EntryTable, HAS_COORDINATES } from './entry-table';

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
  const { flags, x, y, z } = entries.columns;
  const squaredChords = new Float64Array(positions.length);
  for (let index = 0; index < positions.length; index += 1) {
    const position = positions[index]!;
    const deltaX = x[position]! - origin.x;
    const deltaY = y[position]! - origin.y;
    const deltaZ = z[position]! - origin.z;
    squaredChords[index] =
      flags[position]! & HAS_COORDINATES
        ? deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ
        : Number.MAX_VALUE;
  }
  return squaredChords;
}

/** Returns one page of `positions`, nearest first. Equal distances keep their order. */
export function selectNearestPage(
  entries: EntryTable,
  positions: Int32Array,
  origin: Coordinates,
  offset: number,
): RankedEntry[] {
  const end = Math.min(offset + PAGE_SIZE, positions.length);
  if (offset >= end) return [];
  const squaredChords = computeSquaredChords(entries, positions, convertToPoint(origin));
  const compareIndexes = (left: number, right: number): number =>
    squaredChords[left]! - squaredChords[right]! || left - right;

  // quickselect only reads and writes by index, which a typed array supports.
  const indexes = positions.map((_position, index) => index) as unknown as number[];
  quickselect(indexes, end - 1, 0, indexes.length - 1, compareIndexes);
  quickselect(indexes, offset, 0, end - 1, compareIndexes);
  return [...indexes.slice(offset, end)].sort(compareIndexes).map((index) => ({
    position: positions[index]!,
    distanceKm: convertToKilometres(squaredChords[index]!),
  }));
}
