import { basename } from 'node:path';

import type { Landmark } from '@core/models/landmark';
import { terrainEntry } from '@core/pack/terrainCells';
import type { PackEntry } from '@core/pack/writer';
import { pinnedSurface, type Pin, type TerrainGrid } from '@core/terrain/cell';
import { reliefOf, type Relief } from '@core/terrain/relief';

import { cellsOf, mosaicGrid, postsPerDegOf } from './mosaic';
import { cellsReached, pinOf } from './pins';
import { readRaster, type Raster } from './raster';

const WORLD = { south: -90, west: -180, rows: 180, columns: 360 };

/** The pack's terrain, and its heights once they are drawn to the landmarks' known ones. */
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

  const grids = gridsOf(rasters);
  const unpinned = worldOf(grids, new Map());
  const pins = landmarks.flatMap((landmark) => pinOf(unpinned, landmark) ?? []);
  const pinsByCell = groupByCell(pins);
  const entries = [...grids]
    .filter(([index, grid]) => pinsByCell.has(index) || grid.postsM.some(Boolean))
    .map(([index, grid]) => terrainEntry(grid, pinsByCell.get(index)));
  log(`${entries.length} terrain cells, drawn to ${pins.length} known heights`);
  return { entries, heightAtM: worldOf(grids, pinsByCell).heightAtM };
}

function cellIndex(south: number, west: number): number {
  return (south - WORLD.south) * WORLD.columns + west - WORLD.west;
}

/** `rasters` come finest first, so each cell takes the finest resolution that reaches it. */
function gridsOf(rasters: Raster[]): Map<number, TerrainGrid> {
  const grids = new Map<number, TerrainGrid>();
  for (const raster of rasters) {
    for (const [south, west] of cellsOf(raster)) {
      const index = cellIndex(south, west);
      if (grids.has(index)) continue;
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
