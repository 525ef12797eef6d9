import { basename } from 'node:path';

import { wrap180 } from '@core/geo/angles';
import type { Landmark } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';
import { terrainCellEntries } from '@core/pack/terrainCells';
import type { PackEntry } from '@core/pack/writer';
import { pinnedSurface, type Pin, type TerrainGrid } from '@core/terrain/cell';
import { reliefOf, windowAround, type Relief } from '@core/terrain/relief';

import { cellsOf, mosaicGrid, postsPerDegOf } from './mosaic';
import { cellsReached, pinOf } from './pins';
import { readRaster, type Raster } from './raster';

const WORLD = { south: -90, west: -180, rows: 180, columns: 360 };
/** From the middle of a landmark's cell. */
const KEPT_AROUND_M = 230_000;

/** The terrain around the landmarks, drawn to their known heights: as entries, and to look up. */
export async function terrainEntries(
  tiffPaths: readonly string[],
  landmarks: readonly Landmark[],
  log: (line: string) => void,
): Promise<{ entries: PackEntry[]; heightAtM(lat: number, lon: number): number }> {
  const rasters: Raster[] = [];
  for (const path of [...tiffPaths].sort()) {
    const raster = await readRaster(path);
    const seconds = Math.round(raster.latStepDeg * 3600);
    log(`${basename(path)}: ${raster.columns} × ${raster.rows} posts at ${seconds}″`);
    rasters.push(raster);
  }
  // Where sources of one stored resolution overlap, the first wins.
  rasters.sort((a, b) => a.latStepDeg - b.latStepDeg);

  const grids = gridsOf(rasters, cellsInSight(landmarks));
  const unpinned = worldOf(grids, new Map());
  const pins = landmarks.flatMap((landmark) => pinOf(unpinned, landmark) ?? []);
  const pinsByCell = groupByCell(pins);
  const land = [...grids].filter(
    ([index, grid]) => pinsByCell.has(index) || grid.postsM.some(Boolean),
  );
  const entries = land.flatMap(([index, grid]) => terrainCellEntries(grid, pinsByCell.get(index)));
  log(`${land.length} terrain cells, drawn to ${pins.length} summits and valley floors`);
  return { entries, heightAtM: worldOf(grids, pinsByCell).heightAtM };
}

function cellIndex(south: number, west: number): number {
  return (south - WORLD.south) * WORLD.columns + west - WORLD.west;
}

/** Source tiles can span half a continent, most of it too far from any landmark to be of use. */
function cellsInSight(landmarks: readonly Landmark[]): Set<number> {
  const homes = new Map<number, LatLon>();
  for (const { lat, lon } of landmarks) {
    const [south, west] = [Math.floor(lat), Math.floor(wrap180(lon))];
    homes.set(cellIndex(south, west), { lat: south + 0.5, lon: west + 0.5 });
  }
  const wanted = new Set<number>();
  for (const home of homes.values()) {
    const { south, west, rows, columns } = windowAround(home, KEPT_AROUND_M);
    for (let at = 0; at < rows * columns; at++) {
      wanted.add(cellIndex(south + Math.floor(at / columns), wrap180(west + (at % columns))));
    }
  }
  return wanted;
}

/** `rasters` come finest first, so each cell takes the finest resolution that reaches it. */
function gridsOf(rasters: Raster[], wanted: Set<number>): Map<number, TerrainGrid> {
  const grids = new Map<number, TerrainGrid>();
  for (const raster of rasters) {
    for (const [south, west] of cellsOf(raster)) {
      const index = cellIndex(south, west);
      if (grids.has(index) || !wanted.has(index)) continue;
      grids.set(index, mosaicGrid(rasters, south, west, postsPerDegOf(raster)));
    }
  }
  return grids;
}

function groupByCell(pins: Pin[]): Map<number, Pin[]> {
  const groups = new Map<number, Pin[]>();
  const sorted = [...pins].sort((a, b) => a.lat - b.lat || a.lon - b.lon || a.heightM - b.heightM);
  for (const { south, west, pin } of sorted.flatMap(cellsReached)) {
    const group = groups.get(cellIndex(south, west)) ?? [];
    groups.set(cellIndex(south, west), group);
    group.push(pin);
  }
  return groups;
}

const NO_BOUNDS = { blockTopM: new Int16Array(0), blockSlope: new Float32Array(0), topM: 0 };

/** Good for heights only: no ray is cast while packing. */
function worldOf(grids: Map<number, TerrainGrid>, pinsByCell: Map<number, Pin[]>): Relief {
  const cells = Array.from({ length: WORLD.rows * WORLD.columns }, (_, index) => {
    const grid = grids.get(index);
    return grid ? { ...pinnedSurface(grid, pinsByCell.get(index) ?? []), ...NO_BOUNDS } : null;
  });
  return reliefOf(WORLD, cells, null);
}
