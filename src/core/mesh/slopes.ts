import { RAD_PER_DEG } from '@core/geo/angles';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import type { Job } from '@core/work/job';

const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;
/** Half an elevation sample. Slopes taken over less would shade each sample as a flat facet. */
const LEAST_REACH_DEG = 1 / 240;

/** For each line, the nearest ones on either side that are far enough to take a slope between. */
function spansOf(lines: readonly number[]): { before: number[]; after: number[]; perM: number[] } {
  const neighbours = (step: number): number[] =>
    lines.map((line, i) => {
      while (lines[i + step] !== undefined && Math.abs(lines[i]! - line) < LEAST_REACH_DEG)
        i += step;
      return i;
    });
  const before = neighbours(-1);
  const after = neighbours(1);
  const perM = lines.map((_, i) => 1 / ((lines[after[i]!]! - lines[before[i]!]!) * M_PER_DEG));
  return { before, after, perM };
}

/** For each vertex of a grid, the rise for a metre east and for a metre north. */
export function* slopesOf(
  lats: readonly number[],
  lons: readonly number[],
  positionsM: Float32Array,
): Job<Float32Array> {
  const width = lons.length;
  const slopes = new Float32Array(lats.length * width * 2);
  const rows = spansOf(lats);
  const { before, after, perM } = spansOf(lons);

  function fillRow(row: number): void {
    const here = row * width;
    const south = rows.before[row]! * width;
    const north = rows.after[row]! * width;
    const perNorthM = rows.perM[row]!;
    const narrowing = Math.max(1e-3, Math.cos(lats[row]! * RAD_PER_DEG));
    for (let column = 0; column < width; column++) {
      const riseEastM =
        positionsM[(here + after[column]!) * 3 + 2]! -
        positionsM[(here + before[column]!) * 3 + 2]!;
      const riseNorthM =
        positionsM[(north + column) * 3 + 2]! - positionsM[(south + column) * 3 + 2]!;
      slopes[(here + column) * 2] = (riseEastM * perM[column]!) / narrowing;
      slopes[(here + column) * 2 + 1] = riseNorthM * perNorthM;
    }
  }

  for (let row = 0; row < lats.length; row++) {
    fillRow(row);
    yield;
  }
  return slopes;
}
