import { RAD_PER_DEG, clamp } from '@core/geo/angles';

import { offAxisDeg, type Lens } from './projection';

const STEP_DEG = 5;
const COLUMNS = 360 / STEP_DEG;
const ROWS = 180 / STEP_DEG + 1;

export interface Crowding {
  /** The most labels in any one view that takes in this direction. */
  fullestAt(bearingDeg: number, elevationDeg: number): number;
  add(bearingDeg: number, elevationDeg: number): void;
}

/** Counts labels for a grid of level views, so that a cap per screen is kept before any turn. */
export function crowdingFor(lens: Lens): Crowding {
  const counts = new Uint16Array(COLUMNS * ROWS);
  // Half a step more covers the views between those of the grid.
  const halfWidthDeg = offAxisDeg(lens, lens.widthPx / 2) + STEP_DEG / 2;
  const halfHeightDeg = offAxisDeg(lens, lens.heightPx / 2) + STEP_DEG / 2;

  const sweep = (bearingDeg: number, elevationDeg: number, added: number): number => {
    const spanDeg = Math.min(177, halfWidthDeg / Math.cos(elevationDeg * RAD_PER_DEG));
    const firstColumn = Math.ceil((bearingDeg - spanDeg + 360) / STEP_DEG);
    const lastColumn = Math.floor((bearingDeg + spanDeg + 360) / STEP_DEG);
    const firstRow = Math.ceil(clamp(elevationDeg + 90 - halfHeightDeg, 0, 180) / STEP_DEG);
    const lastRow = Math.floor(clamp(elevationDeg + 90 + halfHeightDeg, 0, 180) / STEP_DEG);
    let fullest = 0;
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const count = (counts[row * COLUMNS + (column % COLUMNS)]! += added);
        if (count > fullest) fullest = count;
      }
    }
    return fullest;
  };

  return {
    fullestAt: (bearingDeg, elevationDeg) => sweep(bearingDeg, elevationDeg, 0),
    add: (bearingDeg, elevationDeg) => void sweep(bearingDeg, elevationDeg, 1),
  };
}
