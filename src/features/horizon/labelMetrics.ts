import type { Units } from '@core/models/settings';
import type { Sighting } from '@core/models/sighting';
import type { LabelMetrics, PlacedLabel } from '@core/view/labelShapes';
import { distanceText } from '@lib/format';
import { TOUCH_TARGET } from '@ui/theme';

/** At a font scale of 1. */
export const LABEL_PX = {
  thickness: 24,
  name: 14,
  distance: 12,
  icon: 15,
  gap: 4,
  end: 8,
} as const;
const LONGEST_PX = 270;
const VIEW_MARGIN_PX = 8;
const SMALLEST_NAME_PX = 12;

/** Advance widths of the bold face from space to tilde, in hundredths of an em. */
// prettier-ignore
const ADVANCES = [
  32, 31, 39, 77, 61, 97, 73, 21, 34, 34, 49, 60, 28, 38, 28, 44, 66, 44, 58, 60, 63, 61, 63, 54,
  63, 58, 28, 28, 57, 62, 57, 55, 79, 68, 65, 66, 69, 60, 57, 72, 71, 43, 57, 67, 56, 86, 72, 75,
  63, 76, 65, 61, 61, 69, 65, 89, 69, 65, 62, 34, 44, 35, 59, 40, 29, 56, 60, 51, 60, 57, 37, 60,
  58, 30, 26, 56, 32, 89, 58, 58, 60, 60, 38, 51, 38, 57, 53, 74, 54, 53, 51, 39, 26, 39, 54,
];
const OTHER_ADVANCE = 66;

function widthEm(text: string): number {
  let hundredths = 0;
  for (let i = 0; i < text.length; i++) {
    hundredths += ADVANCES[text.charCodeAt(i) - 32] ?? OTHER_ADVANCE;
  }
  return hundredths / 100;
}

function nameOnlyPx(name: string): number {
  return LABEL_PX.icon + LABEL_PX.gap + 2 * LABEL_PX.end + 4 + widthEm(name) * LABEL_PX.name;
}

/** The length of a label with its name and distance. */
function wholeLabelPx({ landmark, distanceM }: Sighting, units: Units, fontScale: number): number {
  const distancePx = LABEL_PX.gap + widthEm(distanceText(distanceM, units)) * LABEL_PX.distance;
  return Math.ceil((nameOnlyPx(landmark.name) + distancePx) * fontScale);
}

/** A label that is short of room loses its distance, then its name shrinks, and only then is cut. */
export function fitText(
  { sighting, geometry }: PlacedLabel,
  units: Units,
): { hasDistance: boolean; namePx: number } {
  const fontScale = geometry.thicknessPx / LABEL_PX.thickness;
  const { name } = sighting.landmark;
  const lackPx = Math.max(0, nameOnlyPx(name) * fontScale - geometry.lengthPx);
  return {
    // Within a pixel, since that scale has been through a division.
    hasDistance: wholeLabelPx(sighting, units, fontScale) <= geometry.lengthPx + 1,
    namePx: Math.max(
      SMALLEST_NAME_PX * Math.min(1, fontScale),
      LABEL_PX.name * fontScale - lackPx / widthEm(name),
    ),
  };
}

/** Sizes labels from the font's own table, since the layout cannot wait for them to be drawn. */
export function labelMetrics(units: Units, fontScale: number, viewWidthPx: number): LabelMetrics {
  const longestPx = Math.min(LONGEST_PX * fontScale, viewWidthPx - VIEW_MARGIN_PX);
  return {
    thicknessPx: LABEL_PX.thickness * fontScale,
    targetPx: TOUCH_TARGET,
    lengthPx(sighting) {
      const wholePx = wholeLabelPx(sighting, units, fontScale);
      if (wholePx <= longestPx) return wholePx;
      return Math.min(longestPx, Math.ceil(nameOnlyPx(sighting.landmark.name) * fontScale));
    },
  };
}
