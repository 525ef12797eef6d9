import { MAX_ALTITUDE_M, type ActiveViewpoint, type Observer } from '@core/models/position';

import { postSpacingM, reliefOf, type Relief } from './relief';
import { VALLEY_REACH_POSTS, ringRangeM, valleyRoomM } from './valley';

const EYE_HEIGHT_M = 2;
/** An altitude this far under the deepest possible valley floor is an error, and is ignored. */
const ALTITUDE_SLACK_M = 50;
/** A listed summit may miss the grid's top by up to the last of these. */
const SUMMIT_RINGS_M = [50, 100, 150, 200];
const PAST_SUMMIT_M = 300;

/** Sets a viewpoint against the terrain. Use the relief that comes back: a valley may be lowered. */
export function placeObserver(
  grid: Relief,
  viewpoint: ActiveViewpoint,
): { observer: Observer; relief: Relief } {
  const { lat, lon } = viewpoint;
  const gridM = grid.heightAtM(lat, lon);
  const claimedMslM = claimedAltitudeMslM(viewpoint, gridM);
  const depthM = claimedMslM < gridM ? believedDepthM(grid, viewpoint, gridM - claimedMslM) : 0;
  const reachM = VALLEY_REACH_POSTS * postSpacingM(grid, viewpoint);
  const relief = depthM > 0 ? reliefOf(grid, grid.cells, { lat, lon, depthM, reachM }) : grid;

  const groundElevationM = gridM - depthM;
  const altitudeMslM = Math.max(claimedMslM, groundElevationM);
  const footingM = Math.max(groundElevationM, summitBesideM(relief, viewpoint));
  const eyeMslM = Math.max(altitudeMslM, footingM + EYE_HEIGHT_M);
  return { observer: { lat, lon, groundElevationM, altitudeMslM, eyeMslM }, relief };
}

function claimedAltitudeMslM(
  { mode, altitudeM, altitudeRef }: ActiveViewpoint,
  gridM: number,
): number {
  if (altitudeRef === 'agl') return gridM + altitudeM;
  // Receivers report 0 when they have no altitude.
  const isJunk = mode === 'gps' && !(altitudeM !== 0 && altitudeM <= MAX_ALTITUDE_M);
  return isJunk ? gridM : altitudeM;
}

function believedDepthM(grid: Relief, viewpoint: ActiveViewpoint, claimedDepthM: number): number {
  const roomM = valleyRoomM(grid, viewpoint);
  return claimedDepthM > roomM + ALTITUDE_SLACK_M ? 0 : Math.min(claimedDepthM, roomM);
}

/**
 * The height of a top within a few steps of a chosen viewpoint, which is then taken to mean that
 * top; else −∞. GPS says where the viewer really is.
 */
function summitBesideM(relief: Relief, viewpoint: ActiveViewpoint): number {
  if (viewpoint.mode === 'gps') return -Infinity;
  const highOn = (radiusM: number): number => ringRangeM(relief, viewpoint, radiusM).highM;
  const topM = Math.max(...SUMMIT_RINGS_M.map(highOn));
  return topM > highOn(PAST_SUMMIT_M) ? topM : -Infinity;
}
