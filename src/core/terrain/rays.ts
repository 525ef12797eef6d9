import { RAD_PER_DEG, wrap360 } from '@core/geo/angles';
import { CURVE_RAD_PER_M } from '@core/geo/elevationAngle';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import type { Observer } from '@core/models/position';

import { BLOCKS_PER_DEG, M_PER_DEG, surfaceHeightM, type TerrainCell } from './cell';
import { hollowDepthM, type Relief } from './relief';

/** Follows one bearing at a time out from an observer. */
export interface RayCaster {
  aim(bearingDeg: number): void;
  groundAtM(alongM: number): number;
  /** The elevation angle of the ground. */
  angleAtRad(alongM: number): number;
  /** An elevation angle that all ground within `spreadM` of that point stands above. */
  leastAngleRad(alongM: number, spreadM: number): number;
  /**
   * Of the samples at `first`, `first + 1`, … `last` steps out, the number of the first whose ground
   * stands above the elevation angle; 0 if none does. Samples that provably cannot are not read.
   */
  firstAbove(angleRad: number, stepM: number, first: number, last: number): number;
}

export function rayCasterFrom(relief: Relief, observer: Observer): RayCaster {
  const { cells, rows, columns, topM, hollow } = relief;
  const { eyeMslM } = observer;
  const hollowReachM = hollow?.reachM ?? 0;

  // Degrees east and north of the relief's corner, as cubics in distance: the great circle's Taylor
  // series, which is far cheaper than trigonometry at each sample.
  const x0 = wrap360(observer.lon - relief.west);
  const y0 = observer.lat - relief.south;
  const tanLat = Math.tan(observer.lat * RAD_PER_DEG);
  const lonPerM = 1 / (M_PER_DEG * Math.cos(observer.lat * RAD_PER_DEG));
  const bend = tanLat / EARTH_RADIUS_M;
  const twist = (1 + 3 * tanLat * tanLat) / (3 * EARTH_RADIUS_M ** 2);
  let x1 = 0;
  let x2 = 0;
  let x3 = 0;
  let y1 = 0;
  let y2 = 0;
  let y3 = 0;

  function aim(bearingDeg: number): void {
    const east = Math.sin(bearingDeg * RAD_PER_DEG);
    const north = Math.cos(bearingDeg * RAD_PER_DEG);
    const sideways = (east * east) / (-2 * M_PER_DEG);
    x1 = east * lonPerM;
    x2 = x1 * north * bend;
    x3 = x1 * (north * north * twist - (east * east * bend * bend) / 3);
    y1 = north / M_PER_DEG;
    y2 = sideways * bend;
    y3 = sideways * north * twist;
  }

  function cellAt(x: number, y: number): TerrainCell | null {
    const isInside = x >= 0 && y >= 0 && x < columns && y < rows;
    return isInside ? cells[(y | 0) * columns + (x | 0)]! : null;
  }

  function groundAtM(alongM: number): number {
    const x = x0 + alongM * (x1 + alongM * (x2 + alongM * x3));
    const y = y0 + alongM * (y1 + alongM * (y2 + alongM * y3));
    const cell = cellAt(x, y);
    const surfaceM = cell ? surfaceHeightM(cell, x - (x | 0), y - (y | 0)) : 0;
    return alongM < hollowReachM ? surfaceM - hollowDepthM(hollow!, alongM) : surfaceM;
  }

  function angleAtRad(alongM: number): number {
    return Math.atan((groundAtM(alongM) - eyeMslM) / alongM) - alongM * CURVE_RAD_PER_M;
  }

  function slopeAt(x: number, y: number): number {
    const cell = cellAt(x, y);
    if (!cell) return Infinity;
    const column = ((x - (x | 0)) * BLOCKS_PER_DEG) | 0;
    return cell.blockSlope[(((y - (y | 0)) * BLOCKS_PER_DEG) | 0) * BLOCKS_PER_DEG + column]!;
  }

  function leastAngleRad(alongM: number, spreadM: number): number {
    const x = x0 + alongM * (x1 + alongM * (x2 + alongM * x3));
    const y = y0 + alongM * (y1 + alongM * (y2 + alongM * y3));
    const dx = spreadM * lonPerM;
    const dy = spreadM / M_PER_DEG;
    // The corners find every block touched only while the spread is narrower than a block.
    if (2 * dx * BLOCKS_PER_DEG > 1 || alongM - spreadM < hollowReachM) return -Infinity;
    const slope = Math.max(
      slopeAt(x - dx, y - dy),
      slopeAt(x + dx, y - dy),
      slopeAt(x - dx, y + dy),
      slopeAt(x + dx, y + dy),
    );
    const riseM = groundAtM(alongM) - slope * spreadM - eyeMslM;
    const runM = riseM > 0 ? alongM + spreadM : alongM - spreadM;
    return Math.atan(riseM / runM) - (alongM + spreadM) * CURVE_RAD_PER_M;
  }

  function firstAbove(angleRad: number, stepM: number, first: number, last: number): number {
    const firstTan = Math.tan(angleRad);
    for (let sample = first; sample <= last; sample++) {
      const alongM = sample * stepM;
      const sinkRad = alongM * CURVE_RAD_PER_M;
      const tan = (firstTan + sinkRad) / (1 - firstTan * sinkRad);
      // The line of sight curves up from the map, so from here on it climbs at least this fast.
      const climb = tan + sinkRad;
      const lineM = eyeMslM + alongM * tan;
      if (lineM > topM) {
        if (climb >= 0) return 0;
        const clearSteps = (topM - lineM) / climb / stepM;
        if (clearSteps > last) return 0;
        if (clearSteps >= 16) {
          sample += clearSteps | 0;
          continue;
        }
      }

      const x = x0 + alongM * (x1 + alongM * (x2 + alongM * x3));
      const y = y0 + alongM * (y1 + alongM * (y2 + alongM * y3));
      if (!(x >= 0 && y >= 0 && x < columns && y < rows)) {
        if (lineM < 0) return sample;
        continue;
      }
      const cell = cells[(y | 0) * columns + (x | 0)];
      const cellX = x - (x | 0);
      const cellY = y - (y | 0);
      const column = (cellX * BLOCKS_PER_DEG) | 0;
      const row = (cellY * BLOCKS_PER_DEG) | 0;
      const block = row * BLOCKS_PER_DEG + column;

      // The line clears the ground until it has lost `roomM`, at no more than `closing` a metre.
      let roomM = cell ? lineM - cell.blockTopM[block]! : lineM;
      let closing = -climb;
      if (roomM < 0) {
        roomM = cell ? lineM - surfaceHeightM(cell, cellX, cellY) : lineM;
        if (roomM < 0) {
          if (alongM >= hollowReachM || roomM + hollowDepthM(hollow!, alongM) < 0) return sample;
          continue;
        }
        closing += cell!.blockSlope[block]!;
        if (roomM < closing * stepM) continue;
      }

      const eastward = (x1 + alongM * (2 * x2 + 3 * alongM * x3)) * BLOCKS_PER_DEG;
      const northward = (y1 + alongM * (2 * y2 + 3 * alongM * y3)) * BLOCKS_PER_DEG;
      const toSideM = ((eastward < 0 ? column : column + 1) - cellX * BLOCKS_PER_DEG) / eastward;
      const toEndM = ((northward < 0 ? row : row + 1) - cellY * BLOCKS_PER_DEG) / northward;
      let clearM = toSideM < toEndM ? toSideM : toEndM;
      if (roomM < closing * clearM) clearM = roomM / closing;
      if (clearM > stepM) sample += (clearM / stepM) | 0;
    }
    return 0;
  }

  return { aim, groundAtM, angleAtRad, leastAngleRad, firstAbove };
}
