import type { LatLon } from '@core/models/position';

import { wrap360 } from './angles';
import grid from './geoidGrid.json';

/** EGM96, from a coarse grid. Height above sea level is height above the ellipsoid less this. */
export function geoidHeightM({ lat, lon }: LatLon): number {
  const y = (lat + 90) / grid.stepDeg;
  const x = wrap360(lon + 180) / grid.stepDeg;
  const row = Math.min(Math.floor(y), grid.rowsM.length - 2);
  const column = Math.floor(x);
  const along = (rowM: number[]): number =>
    rowM[column]! + (rowM[column + 1]! - rowM[column]!) * (x - column);
  const southM = along(grid.rowsM[row]!);
  return southM + (along(grid.rowsM[row + 1]!) - southM) * (y - row);
}
