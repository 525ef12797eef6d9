import { DEG_PER_RAD, RAD_PER_DEG, clamp } from '@core/geo/angles';
import type { Sighting } from '@core/models/sighting';

import { arcFrom, arcsTouch, type Arc } from './arc';
import { swing, worldVector, type Lens, type WorldVector } from './projection';

export interface LabelMetrics {
  /** A label's height. */
  thicknessPx: number;
  /** The least height of the box that takes taps on a level label. */
  targetPx: number;
  lengthPx(sighting: Sighting): number;
}

/** One way to attach a label to its landmark. */
export interface Attachment {
  /** Signed: a negative stem hangs the label below its anchor. */
  stemPx: number;
  /** Zero for a level label, centred on its stem; otherwise it rises from the stem's end. */
  slantDeg: number;
}

/** What a frame needs to draw a label. Plain data, so that it can cross to the UI thread. */
export interface LabelGeometry {
  id: string;
  bearingDeg: number;
  anchor: WorldVector;
  /** Where the stem meets the label. */
  foot: WorldVector;
  /** A point further along the label's axis. */
  ahead: WorldVector;
  isLevel: boolean;
  stemPx: number;
  lengthPx: number;
  thicknessPx: number;
}

export interface PlacedLabel {
  sighting: Sighting;
  geometry: LabelGeometry;
  body: Arc;
  stem: Arc;
}

const GAP_PX = 2;
const STEM_RADIUS_PX = 1;
/** A view that is fewer label heights than this across, either way, would cut slanted labels. */
const LEAST_SLANT_ROOM = 12;

interface Slant {
  slantDeg: number;
  /** From the baseline to the label's lower end. */
  liftPx: number;
  /** A landmark that would need a longer stem is labelled where it lies. */
  longestStemPx: number;
}

/** A short view has little sky, so labels lie flatter there, and nearer the skyline. */
function slantIn({ widthPx, heightPx }: Lens, thicknessPx: number): Slant {
  const rows = heightPx / thicknessPx;
  const hasRoom = Math.min(rows, widthPx / thicknessPx) >= LEAST_SLANT_ROOM;
  return {
    slantDeg: clamp(5 * rows - 45, 22, 60),
    liftPx: clamp(2.5 * rows - 28, 6, 22),
    longestStemPx: hasRoom ? Math.min(120, heightPx / 4.5) : 0,
  };
}

/** The ways to attach this sighting's label, best first. */
export function attachmentsFor(
  sighting: Sighting,
  baselineDeg: number,
  lens: Lens,
  { thicknessPx, targetPx }: LabelMetrics,
): Attachment[] {
  const { slantDeg, liftPx, longestStemPx } = slantIn(lens, thicknessPx);
  const shortPx = thicknessPx / 2 + 14;
  const belowBaselinePx = (baselineDeg - sighting.elevationAngleDeg) * RAD_PER_DEG * lens.focalPx;
  const toBaselinePx = Math.max(0, belowBaselinePx) + thicknessPx / 2 + liftPx;
  const hanging = { stemPx: -shortPx - 8, slantDeg: 0 };
  if (toBaselinePx > longestStemPx) {
    const standing = { stemPx: shortPx, slantDeg: 0 };
    if (!sighting.visible) return [standing];
    return [
      standing,
      hanging,
      { stemPx: shortPx + Math.max(targetPx, thicknessPx + 2 * GAP_PX), slantDeg: 0 },
    ];
  }
  const slanted = { stemPx: toBaselinePx, slantDeg };
  return sighting.visible && sighting.landmark.kind !== 'peak' ? [slanted, hanging] : [slanted];
}

/** Lays a label on the sphere of directions, at the scale that it has in the middle of the view. */
export function shapeLabel(
  sighting: Sighting,
  { stemPx, slantDeg }: Attachment,
  lengthPx: number,
  lens: Lens,
  { thicknessPx, targetPx }: LabelMetrics,
): PlacedLabel {
  const { bearingDeg, elevationAngleDeg, landmark } = sighting;
  const stemRad = stemPx / lens.focalPx;
  const footDeg = elevationAngleDeg + stemRad * DEG_PER_RAD;
  const anchor = worldVector(bearingDeg, elevationAngleDeg);
  const foot = worldVector(bearingDeg, footDeg);
  const rightward = worldVector(bearingDeg + 90, 0);
  const along = swing(rightward, worldVector(bearingDeg, footDeg + 90), slantDeg * RAD_PER_DEG);

  const isLevel = slantDeg === 0;
  const axisRad = (lengthPx - thicknessPx) / lens.focalPx;
  const startRad = isLevel ? -axisRad / 2 : 0;
  const roomPx = Math.max(thicknessPx + GAP_PX, isLevel ? targetPx : 0);
  return {
    sighting,
    geometry: {
      id: landmark.id,
      bearingDeg,
      anchor,
      foot,
      ahead: swing(foot, along, 0.01),
      isLevel,
      stemPx: Math.abs(stemPx),
      lengthPx,
      thicknessPx,
    },
    body: arcFrom(
      swing(foot, along, startRad),
      swing(along, foot, -startRad),
      axisRad,
      roomPx / 2 / lens.focalPx,
    ),
    stem: arcFrom(
      anchor,
      worldVector(bearingDeg, elevationAngleDeg + Math.sign(stemPx) * 90),
      Math.abs(stemRad),
      STEM_RADIUS_PX / lens.focalPx,
    ),
  };
}

export function labelsClash(a: PlacedLabel, b: PlacedLabel): boolean {
  return arcsTouch(a.body, b.body) || arcsTouch(a.body, b.stem) || arcsTouch(a.stem, b.body);
}
