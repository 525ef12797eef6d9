import { RAD_PER_DEG } from '@core/geo/angles';

import {
  BLOCKS_PER_DEG,
  M_PER_DEG,
  PIN_SHARE_SLOPE,
  pinSquares,
  type Pin,
  type Squares,
  type TerrainBounds,
  type TerrainGrid,
} from './cell';

/** Each block's highest point and steepest slope, never understated. Worked out when packing. */
export function boundsOf(grid: TerrainGrid, pins: readonly Pin[]): TerrainBounds {
  const blockTopM = new Int16Array(BLOCKS_PER_DEG * BLOCKS_PER_DEG);
  const blockSlope = new Float32Array(blockTopM.length);
  const first = (index: number): number => Math.floor((index * grid.postsPerDeg) / BLOCKS_PER_DEG);
  const last = (index: number): number =>
    Math.ceil(((index + 1) * grid.postsPerDeg) / BLOCKS_PER_DEG) - 1;
  for (let block = 0; block < blockTopM.length; block++) {
    const column = block % BLOCKS_PER_DEG;
    const row = Math.floor(block / BLOCKS_PER_DEG);
    const { highM, slope } = survey(grid, [first(column), first(row), last(column), last(row)]);
    blockTopM[block] = highM;
    blockSlope[block] = slope;
  }

  // One valley floor and one summit act at any point, so the steepest of each is added.
  const lowering = new Float32Array(blockTopM.length);
  const raising = new Float32Array(blockTopM.length);
  const deepestM = new Float32Array(blockTopM.length);
  for (const pin of [...pins].sort((a, b) => Number(a.isSummit) - Number(b.isSummit))) {
    const { lowM, highM } = survey(grid, pinSquares(grid, pin, grid.postsPerDeg));
    const slopePerM = PIN_SHARE_SLOPE / pin.reachM;
    for (const block of blocksOf(pinSquares(grid, pin, BLOCKS_PER_DEG))) {
      if (pin.isSummit) {
        const pullM = Math.max(0, pin.heightM - lowM) + deepestM[block]!;
        raising[block] = Math.max(raising[block]!, pullM * slopePerM);
        blockTopM[block] = Math.max(blockTopM[block]!, pin.heightM);
      } else {
        lowering[block] = Math.max(lowering[block]!, (highM - pin.heightM) * slopePerM);
        deepestM[block] = Math.max(deepestM[block]!, highM - pin.heightM);
      }
    }
  }
  return {
    blockTopM,
    blockSlope: blockSlope.map((slope, block) => slope + raising[block]! + lowering[block]!),
    topM: Math.max(...blockTopM),
  };
}

function blocksOf([west, south, east, north]: Squares): number[] {
  const blocks = [];
  for (let row = south; row <= north; row++) {
    for (let column = west; column <= east; column++) blocks.push(row * BLOCKS_PER_DEG + column);
  }
  return blocks;
}

function survey(
  { south, postsPerDeg, postsM }: TerrainGrid,
  [column0, row0, column1, row1]: Squares,
): { lowM: number; highM: number; slope: number } {
  const northM = M_PER_DEG / postsPerDeg;
  const eastM = northM * Math.cos(Math.min(89, Math.abs(south + 0.5) + 0.5) * RAD_PER_DEG);
  let lowM = Infinity;
  let highM = -Infinity;
  let slopeSquared = 0;
  for (let row = row0; row <= row1; row++) {
    for (let column = column0; column <= column1; column++) {
      const at = row * (postsPerDeg + 1) + column;
      const sw = postsM[at]!;
      const se = postsM[at + 1]!;
      const nw = postsM[at + postsPerDeg + 1]!;
      const ne = postsM[at + postsPerDeg + 2]!;
      const eastward = Math.max(Math.abs(se - sw), Math.abs(ne - nw)) / eastM;
      const northward = Math.max(Math.abs(nw - sw), Math.abs(ne - se)) / northM;
      lowM = Math.min(lowM, sw, se, nw, ne);
      highM = Math.max(highM, sw, se, nw, ne);
      slopeSquared = Math.max(slopeSquared, eastward * eastward + northward * northward);
    }
  }
  return { lowM, highM, slope: Math.sqrt(slopeSquared) };
}
