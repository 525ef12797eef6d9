import { wrap360 } from '@core/geo/angles';
import { LANDMARK_KINDS, type Landmark, type LandmarkKind } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';
import {
  BOUND_UNITS_PER_DEG,
  expectCells,
  readCell,
  readCellTable,
  type CellTable,
} from '@core/pack/landmarkCells';
import type { Pack } from '@core/pack/reader';
import type { Job } from '@core/work/job';

import { cellsInCircle, rowsInCircle, type NearCell } from './circle';

export function* landmarksOfNearCell(
  pack: Pack,
  near: NearCell,
  centre: LatLon,
  radiusM: number,
): Job<readonly Landmark[]> {
  const cell = yield* readCell(pack, near.cell);
  return near.isWhollyInside ? cell.landmarks() : rowsInCircle(cell, centre, radiusM);
}

/** Every landmark within the radius, in no set order. */
export function* landmarksWithin(pack: Pack, centre: LatLon, radiusM: number): Job<Landmark[]> {
  const cells = cellsInCircle(yield* readCellTable(pack), centre, radiusM);
  expectCells(
    pack,
    cells.map(({ cell }) => cell),
  );
  const found: Landmark[] = [];
  for (const near of cells) {
    const landmarks = yield* landmarksOfNearCell(pack, near, centre, radiusM);
    // A spread would walk an iterator, which Hermes does slowly.
    Array.prototype.push.apply(found, landmarks as Landmark[]);
    yield;
  }
  return found;
}

/** Sources disagree on where a large lake or park is, so a miss nearby widens the search. */
const FIND_RADII_M = [1_000, 50_000];

/** The pack's own record of a landmark that was remembered by id and position. */
export function* findLandmark(pack: Pack, id: string, near: LatLon): Job<Landmark | null> {
  for (const radiusM of FIND_RADII_M) {
    const found = (yield* landmarksWithin(pack, near, radiusM)).find((one) => one.id === id);
    if (found) return found;
  }
  return null;
}

/** West, south, east, north. Across the antimeridian, west may exceed east, or either pass ±180. */
export type Box = readonly [number, number, number, number];

/** The `limit` most prominent landmarks in a box, most prominent first. */
export function* landmarksInBox(
  pack: Pack,
  box: Box,
  kinds: readonly LandmarkKind[],
  limit: number,
): Job<Landmark[]> {
  const [west, south, east, north] = box;
  const widthDeg = east < west ? wrap360(east - west) : east - west;
  const isWanted = ({ lat, lon, kind }: Landmark): boolean =>
    lat >= south && lat <= north && wrap360(lon - west) <= widthDeg && kinds.includes(kind);

  const cells = cellsInBox(yield* readCellTable(pack), box, widthDeg, kinds);
  let best: Landmark[] = [];
  // One prominence at a time: that orders the cells with no sort, however many the box holds.
  for (let top = cells.length - 1; top > (best[limit - 1]?.prominence ?? -1); top--) {
    for (const cell of cells[top] ?? []) {
      const floor = best[limit - 1]?.prominence ?? -1;
      if (top <= floor) break;
      const rows = (yield* readCell(pack, cell)).landmarks();
      best = best
        .concat(rows.filter((row) => row.prominence > floor && isWanted(row)))
        .sort((a, b) => b.prominence - a.prominence || (a.id < b.id ? -1 : 1))
        .slice(0, limit);
      yield;
    }
  }
  return best;
}

/** The cells that reach into a box, listed under their top prominence among the given kinds. */
function cellsInBox(
  table: CellTable,
  [west, south, , north]: Box,
  widthDeg: number,
  kinds: readonly LandmarkKind[],
): (number[] | undefined)[] {
  const kindIndexes = kinds.map((kind) => LANDMARK_KINDS.indexOf(kind));
  const byProminence: (number[] | undefined)[] = [];
  for (let cell = 0; cell < table.west.length; cell++) {
    if (table.north[cell]! < south * BOUND_UNITS_PER_DEG) continue;
    if (table.south[cell]! > north * BOUND_UNITS_PER_DEG) continue;
    const cellWidthDeg = (table.east[cell]! - table.west[cell]!) / BOUND_UNITS_PER_DEG;
    const eastwardDeg = wrap360(table.east[cell]! / BOUND_UNITS_PER_DEG - west);
    if (eastwardDeg > widthDeg + cellWidthDeg) continue;
    let top = -1;
    for (let at = 0; at < kindIndexes.length; at++) {
      const prominence = table.topProminence[cell * LANDMARK_KINDS.length + kindIndexes[at]!]!;
      if (prominence > top) top = prominence;
    }
    if (top >= 0) (byProminence[top] ??= []).push(cell);
  }
  return byProminence;
}
