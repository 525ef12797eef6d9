import { wrap180 } from '@core/geo/angles';
import type { TerrainGrid } from '@core/terrain/cell';

import { rasterHeightM, type Raster } from './raster';

/** 150″, 30″, 15″ and 3″. Each divides the next, so that cells of any two meet at their edge. */
const POSTS_PER_DEG = [24, 120, 240, 1200] as const;

/** Cells are worked out with this margin, so that neighbours see the same seams and agree. */
const MARGIN_DEG = 1 / POSTS_PER_DEG[0];

/** One cell and its margin, in rows from the south-west. NaN is no data. */
interface Patch {
  postsPerDeg: number;
  side: number;
  heightsM: Float32Array;
}

/** The south-west corners of the cells that a raster has posts in, as [south, west]. */
export function cellsOf(raster: Raster): [number, number][] {
  const { north, west, latStepDeg, lonStepDeg, rows, columns } = raster;
  const south = north - (rows - 1) * latStepDeg;
  const east = west + (columns - 1) * lonStepDeg;
  const cells: [number, number][] = [];
  for (let lat = Math.floor(south + latStepDeg / 2); lat < north - latStepDeg / 2; lat++) {
    for (let lon = Math.floor(west + lonStepDeg / 2); lon < east - lonStepDeg / 2; lon++) {
      cells.push([lat, wrap180(lon)]);
    }
  }
  return cells;
}

/** The coarsest stored resolution that loses nothing of the raster, or the finest there is. */
export function postsPerDegOf({ latStepDeg }: Raster): number {
  return POSTS_PER_DEG.find((perDeg) => perDeg * latStepDeg > 0.99) ?? POSTS_PER_DEG[3];
}

/**
 * One cell at the given resolution. A finer source covers a coarser one, and fades into it over
 * one coarse post where its data ends. What no source covers is sea level.
 */
export function mosaicGrid(
  rasters: readonly Raster[],
  south: number,
  west: number,
  postsPerDeg: number,
): TerrainGrid {
  let patch: Patch | null = null;
  for (const perDeg of POSTS_PER_DEG.filter((one) => one <= postsPerDeg)) {
    const sources = rasters.filter((raster) => postsPerDegOf(raster) === perDeg);
    if (sources.length === 0) continue;
    const finer = samplePatch(sources, south, west, perDeg);
    patch = patch ? fadeInto(finer, patch) : finer;
  }

  const { side, heightsM } = patch!;
  const margin = Math.round(MARGIN_DEG * postsPerDeg);
  const postsM = new Int16Array((postsPerDeg + 1) ** 2);
  for (let row = 0, at = 0; row <= postsPerDeg; row++) {
    for (let column = 0; column <= postsPerDeg; column++) {
      postsM[at++] = Math.round(heightsM[(row + margin) * side + column + margin]! || 0);
    }
  }
  return { south, west, postsPerDeg, postsM };
}

function samplePatch(sources: Raster[], south: number, west: number, postsPerDeg: number): Patch {
  const margin = Math.round(MARGIN_DEG * postsPerDeg);
  const side = postsPerDeg + 1 + 2 * margin;
  const heightsM = new Float32Array(side * side).fill(NaN);
  for (const source of sources) {
    const halfWidthDeg = (source.columns * source.lonStepDeg) / 2;
    const halfHeightDeg = (source.rows * source.latStepDeg) / 2;
    const middleLon = source.west + halfWidthDeg;
    const nearWest = middleLon + wrap180(west + 0.5 - middleLon) - 0.5;
    if (Math.abs(nearWest + 0.5 - middleLon) > halfWidthDeg + 1) continue;
    if (Math.abs(south + 0.5 - source.north + halfHeightDeg) > halfHeightDeg + 1) continue;
    for (let row = 0, at = 0; row < side; row++) {
      const lat = south + (row - margin) / postsPerDeg;
      for (let column = 0; column < side; column++, at++) {
        if (!Number.isNaN(heightsM[at])) continue;
        heightsM[at] = rasterHeightM(source, lat, nearWest + (column - margin) / postsPerDeg);
      }
    }
  }
  return { postsPerDeg, side, heightsM };
}

function fadeInto(fine: Patch, coarse: Patch): Patch {
  const ratio = fine.postsPerDeg / coarse.postsPerDeg;
  const postsToGap = distancesToNoData(fine);
  const under = { north: 0, west: 0, latStepDeg: 1, lonStepDeg: 1, heightsM: coarse.heightsM };
  const coarseRaster = { ...under, rows: coarse.side, columns: coarse.side };
  const heightsM = fine.heightsM.map((fineM, at) => {
    const share = (postsToGap[at]! - 1) / ratio;
    if (share >= 1) return fineM;
    const row = Math.floor(at / fine.side);
    const coarseM = rasterHeightM(coarseRaster, -row / ratio, (at % fine.side) / ratio);
    if (Number.isNaN(fineM)) return coarseM;
    return Number.isNaN(coarseM) ? fineM : coarseM + (fineM - coarseM) * share;
  });
  return { ...fine, heightsM };
}

/** In posts, as a king moves, by two sweeps. */
function distancesToNoData({ side, heightsM }: Patch): Float32Array {
  const distances = heightsM.map((heightM) => (Number.isNaN(heightM) ? 0 : Infinity));
  for (let sweep = 0; sweep < 2; sweep++) {
    for (let row = 0, at = 0; row < side; row++) {
      for (let column = 0; column < side; column++, at++) {
        let nearest = column > 0 ? distances[at - 1]! : Infinity;
        if (row > 0) {
          const below = at - side;
          const left = distances[column > 0 ? below - 1 : below]!;
          const right = distances[column < side - 1 ? below + 1 : below]!;
          nearest = Math.min(nearest, left, distances[below]!, right);
        }
        distances[at] = Math.min(distances[at]!, nearest + 1);
      }
    }
    distances.reverse();
  }
  return distances;
}
