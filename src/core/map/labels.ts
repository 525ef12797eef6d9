import type { Landmark } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';

import { pointInWindow, type MapWindow } from './mercator';

export interface PixelRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface LabelRules {
  /** A label stands on its landmark, centred, and reaches `footPx` below it. */
  sizeOf: (landmark: Landmark) => { width: number; height: number };
  footPx: number;
  /** Controls and marks that no label may touch. */
  obstacles: readonly PixelRect[];
  /** A label may stand on it, but not cover it. */
  viewpoint: LatLon;
  maxLabels: number;
  /** Labelled first, and wherever it lies in the window. */
  selected: Landmark | null;
}

const GAP_PX = 4;
/** A landmark this near the viewpoint, or higher up the window, has its name clear of the mark. */
const BESIDE_VIEWPOINT_PX = 6;

function areApart(a: PixelRect, b: PixelRect): boolean {
  return (
    a.x + a.width + GAP_PX <= b.x ||
    b.x + b.width + GAP_PX <= a.x ||
    a.y + a.height + GAP_PX <= b.y ||
    b.y + b.height + GAP_PX <= a.y
  );
}

/** The landmarks that get a label, most prominent first: of two that overlap, the lesser goes. */
export function thinLabels(
  candidates: readonly Landmark[],
  view: MapWindow,
  { sizeOf, footPx, obstacles, viewpoint, maxLabels, selected }: LabelRules,
): Landmark[] {
  const ranked = [...candidates].sort(
    (a, b) => b.prominence - a.prominence || (a.id < b.id ? -1 : 1),
  );
  const eye = pointInWindow(view, viewpoint);
  const mark = { x: eye.xPx - 8, y: eye.yPx - 8, width: 16, height: 16 };
  const taken = [...obstacles];
  const kept: Landmark[] = [];
  for (const landmark of selected ? [selected, ...ranked] : ranked) {
    if (kept.length >= maxLabels) break;
    const { xPx, yPx } = pointInWindow(view, landmark);
    if (xPx < 0 || xPx > view.widthPx || yPx < 0 || yPx > view.heightPx) continue;
    const { width, height } = sizeOf(landmark);
    const rect = { x: xPx - width / 2, y: yPx + footPx - height, width, height };
    const isWhole = rect.x >= 0 && rect.x + width <= view.widthPx && rect.y >= 0;
    const isFirstChoice = landmark === selected && kept.length === 0;
    const sparesMark = yPx < eye.yPx + BESIDE_VIEWPOINT_PX || areApart(rect, mark);
    const fits = isWhole && sparesMark && taken.every((other) => areApart(rect, other));
    if (!fits && !isFirstChoice) continue;
    taken.push(rect);
    kept.push(landmark);
  }
  return kept;
}
