import { RAD_PER_DEG } from '@core/geo/angles';
import type { LatLon } from '@core/models/position';

import { gapAt, nearestLine } from './gridLines';

/** A vertex's new place. `share` is 1 at the summit, and falls with distance from it. */
export interface Pull extends LatLon {
  row: number;
  column: number;
  share: number;
}

/** The lines within `reachDeg` of one line, but not that line, each with its share of a pull. */
function linesBeside(lines: readonly number[], at: number, reachDeg: number): [number, number][] {
  const beside: [number, number][] = [];
  for (const step of [-1, 1]) {
    for (let line = at + step; line >= 0 && line < lines.length; line += step) {
      const share = 1 - Math.abs(lines[line]! - lines[at]!) / reachDeg;
      if (share <= 0) break;
      beside.push([line, share]);
    }
  }
  return beside;
}

function gapWidthDeg(lines: readonly number[], valueDeg: number): number {
  const gap = gapAt(lines, valueDeg);
  return lines[gap + 1]! - lines[gap]!;
}

/**
 * Far lines are too sparse to meet every summit, so a summit draws the nearest vertex to itself.
 * Where quads are long and thin it bends the line too, or it would stand alone as a needle.
 * Its longitude must run on past ±180° as `lons` do. Off the grid, it pulls nothing.
 */
export function pullsOf(summit: LatLon, lats: readonly number[], lons: readonly number[]): Pull[] {
  const { lat, lon } = summit;
  const row = nearestLine(lats, lat);
  const column = nearestLine(lons, lon);
  if (row < 0 || column < 0) return [];
  const cosLat = Math.cos(lat * RAD_PER_DEG);
  const pulls: Pull[] = [{ row, column, lat, lon, share: 1 }];
  for (const [other, share] of linesBeside(lats, row, gapWidthDeg(lons, lon) * cosLat)) {
    const bentLon = lons[column]! + (lon - lons[column]!) * share;
    pulls.push({ row: other, column, lat: lats[other]!, lon: bentLon, share });
  }
  for (const [other, share] of linesBeside(lons, column, gapWidthDeg(lats, lat) / cosLat)) {
    const bentLat = lats[row]! + (lat - lats[row]!) * share;
    pulls.push({ row, column: other, lat: bentLat, lon: lons[other]!, share });
  }
  return pulls;
}
