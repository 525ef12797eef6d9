import { DEG_PER_RAD, RAD_PER_DEG, wrap180, wrap360 } from '@core/geo/angles';
import { EARTH_RADIUS_M, greatCircleM } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';
import type { Pack } from '@core/pack/reader';
import { readTerrainCell, terrainKey } from '@core/pack/terrainCells';
import type { Job } from '@core/work/job';

import { M_PER_DEG, pinShare, surfaceHeightM, type TerrainCell } from './cell';

/** A window of whole degrees. `west + columns` may pass 180. */
interface CellWindow {
  south: number;
  west: number;
  rows: number;
  columns: number;
}

/** The ground let down around a viewer who stands in a valley that the grid fills. */
export interface Hollow extends LatLon {
  depthM: number;
  reachM: number;
}

/** The terrain around one place. */
export interface Relief extends CellWindow {
  /** In rows from the south-west; null is sea, or out of reach. */
  cells: (TerrainCell | null)[];
  topM: number;
  hollow: Hollow | null;
  /** Above sea level. Missing terrain is sea level. */
  heightAtM(lat: number, lon: number): number;
}

/** Enough for `placeObserver`, whatever radius is asked for. */
const MIN_RADIUS_M = 10_000;

export function* loadRelief(pack: Pack, centre: LatLon, radiusM: number): Job<Relief> {
  const reachM = Math.max(radiusM, MIN_RADIUS_M);
  const window = windowAround(centre, reachM);
  const corners = Array.from({ length: window.rows * window.columns }, (_, index) => {
    const south = window.south + Math.floor(index / window.columns);
    const west = wrap180(window.west + (index % window.columns));
    return distanceToCellM(centre, south, west) <= reachM ? { south, west } : null;
  });
  pack.prefetch(corners.flatMap((corner) => (corner ? terrainKey(corner.south, corner.west) : [])));

  const cells: Relief['cells'] = [];
  for (const corner of corners) {
    cells.push(corner && (yield* readTerrainCell(pack, corner.south, corner.west)));
  }
  return reliefOf(window, cells, null);
}

export function reliefOf(
  { south, west, rows, columns }: CellWindow,
  cells: Relief['cells'],
  hollow: Hollow | null,
): Relief {
  function surfaceAtM(lat: number, lon: number): number {
    const y = lat - south;
    const east = lon - west;
    const x = east >= 0 && east < 360 ? east : (east + 720) % 360;
    if (!(y >= 0 && y < rows && x < columns)) return 0;
    const row = y | 0;
    const column = x | 0;
    const cell = cells[row * columns + column];
    return cell ? surfaceHeightM(cell, x - column, y - row) : 0;
  }

  const topM = cells.reduce((highM, cell) => Math.max(highM, cell?.topM ?? 0), 0);
  const heightAtM = hollow
    ? (lat: number, lon: number): number =>
        surfaceAtM(lat, lon) - hollowDepthM(hollow, greatCircleM(hollow, { lat, lon }))
    : surfaceAtM;
  return { south, west, rows, columns, cells, topM, hollow, heightAtM };
}

export function hollowDepthM({ depthM, reachM }: Hollow, distanceM: number): number {
  return distanceM < reachM ? depthM * pinShare(distanceM / reachM) : 0;
}

/** Between the grid's rows at a place; 0 at sea, where nothing is in doubt. */
export function postSpacingM(relief: Relief, { lat, lon }: LatLon): number {
  const column = Math.floor(wrap360(lon - relief.west));
  const row = Math.floor(lat - relief.south);
  const cell = column < relief.columns ? relief.cells[row * relief.columns + column] : null;
  return cell ? M_PER_DEG / cell.postsPerDeg : 0;
}

export function windowAround({ lat, lon }: LatLon, radiusM: number): CellWindow {
  const arcRad = radiusM / EARTH_RADIUS_M;
  const arcDeg = arcRad * DEG_PER_RAD;
  const holdsPole = Math.abs(lat) + arcDeg >= 90;
  const lonDeg = holdsPole
    ? 180
    : Math.asin(Math.sin(arcRad) / Math.cos(lat * RAD_PER_DEG)) * DEG_PER_RAD;
  const south = Math.max(-90, Math.floor(lat - arcDeg));
  const west = Math.floor(lon - lonDeg);
  return {
    south,
    west,
    rows: Math.min(89, Math.floor(lat + arcDeg)) - south + 1,
    columns: Math.min(360, Math.floor(lon + lonDeg) - west + 1),
  };
}

/** Slightly under the distance to the cell's nearest point. */
function distanceToCellM(centre: LatLon, south: number, west: number): number {
  const eastDeg = wrap180(west + 0.5 - centre.lon);
  const nearest = {
    lat: Math.max(south, Math.min(south + 1, centre.lat)),
    lon: centre.lon + Math.max(0, Math.abs(eastDeg) - 0.5),
  };
  return 0.99 * greatCircleM(centre, nearest);
}
