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
/** A landmark further than this below the baseline is labelled where it lies. */
const LONGEST_STEM_PX = 120;

/** The ways to attach this sighting's label, best first. */
export function attachmentsFor(
  sighting: Sighting,
  baselineDeg: number,
  lens: Lens,
  { thicknessPx, targetPx }: LabelMetrics,
): Attachment[] {
  const shortPx = thicknessPx / 2 + 14;
  const belowBaselinePx = (baselineDeg - sighting.elevationAngleDeg) * RAD_PER_DEG * lens.focalPx;
  const toBaselinePx = Math.max(0, belowBaselinePx) + shortPx + 8;
  const hanging = { stemPx: -shortPx - 8, slantDeg: 0 };
  if (toBaselinePx > LONGEST_STEM_PX) {
    const standing = { stemPx: shortPx, slantDeg: 0 };
    if (!sighting.visible) return [standing];
    return [standing, hanging, { stemPx: shortPx + targetPx, slantDeg: 0 }];
  }
  // A phone on its side has little sky, so labels lie lower there.
  const slanted = { stemPx: toBaselinePx, slantDeg: clamp(lens.heightPx / 9, 32, 60) };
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
