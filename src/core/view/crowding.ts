import { DEG_PER_RAD, RAD_PER_DEG, clamp } from '@core/geo/angles';

import { offAxisDeg, type Lens } from './projection';

const STEP_DEG = 4;
const COLUMNS = 360 / STEP_DEG;
const ROWS = 180 / STEP_DEG + 1;
/** Any view is within this angle of one on the grid. */
const SLACK_DEG = STEP_DEG / Math.SQRT2;

/** Counts a label in, unless some view that takes in its direction already has `cap` of them. */
export type Admit = (bearingDeg: number, elevationDeg: number, cap: number) => boolean;

function sinCos(angleDeg: number): [number, number] {
  return [Math.sin(angleDeg * RAD_PER_DEG), Math.cos(angleDeg * RAD_PER_DEG)];
}

/**
 * Keeps a cap per screen before any turn, by counting labels for a grid of headings and pitches.
 * A view that can roll is counted as the whole circle through its corners.
 */
export function crowdControl(lens: Lens, canRoll: boolean): Admit {
  const counts = new Uint16Array(COLUMNS * ROWS);
  const views = new Uint16Array(COLUMNS * ROWS);
  const reachDeg = offAxisDeg(lens, Math.hypot(lens.widthPx, lens.heightPx) / 2) + SLACK_DEG;
  const [, cosReach] = sinCos(reachDeg);
  const [sinSlack] = sinCos(SLACK_DEG);
  const [sinSide, cosSide] = sinCos(offAxisDeg(lens, lens.widthPx / 2));
  const [sinTop, cosTop] = sinCos(offAxisDeg(lens, lens.heightPx / 2));
  const [sinStep, cosStep] = sinCos(STEP_DEG);

  return (bearingDeg, elevationDeg, cap) => {
    const [up, level] = sinCos(elevationDeg);
    const firstRow = Math.ceil(clamp(elevationDeg + 90 - reachDeg, 0, 180) / STEP_DEG);
    const lastRow = Math.floor(clamp(elevationDeg + 90 + reachDeg, 0, 180) / STEP_DEG);
    let found = 0;
    for (let row = firstRow; row <= lastRow; row++) {
      const [sinPitch, cosPitch] = sinCos(row * STEP_DEG - 90);
      const cosSpan = clamp((cosReach - sinPitch * up) / (cosPitch * level), -1, 1);
      const spanDeg = Math.acos(cosSpan) * DEG_PER_RAD;
      const first = Math.ceil((bearingDeg - spanDeg + 360) / STEP_DEG);
      const last = Math.floor((bearingDeg + spanDeg + 360) / STEP_DEG);
      let [sinOff, cosOff] = sinCos(first * STEP_DEG - bearingDeg);
      for (let column = first; column <= last && column < first + COLUMNS; column++) {
        const depth = cosPitch * level * cosOff + sinPitch * up;
        const isInView =
          canRoll ||
          (Math.abs(level * sinOff) * cosSide - depth * sinSide <= sinSlack &&
            Math.abs(cosPitch * up - sinPitch * level * cosOff) * cosTop - depth * sinTop <=
              sinSlack);
        if (isInView) {
          const view = row * COLUMNS + (column % COLUMNS);
          if (counts[view]! >= cap) return false;
          views[found++] = view;
        }
        const sinBefore = sinOff;
        sinOff = sinOff * cosStep + cosOff * sinStep;
        cosOff = cosOff * cosStep - sinBefore * sinStep;
      }
    }
    for (let i = 0; i < found; i++) counts[views[i]!]!++;
    return true;
  };
}
