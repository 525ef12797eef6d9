import type { ActiveViewpoint, Observer } from '@core/models/position';

import type { Relief } from './relief';

const EYE_HEIGHT_M = 2;

/** Sets a viewpoint against the terrain. Use the relief that comes back. */
export function placeObserver(
  relief: Relief,
  { lat, lon, altitudeM, altitudeRef }: ActiveViewpoint,
): { observer: Observer; relief: Relief } {
  const groundElevationM = relief.heightAtM(lat, lon);
  const altitudeMslM =
    altitudeRef === 'agl' ? groundElevationM + altitudeM : Math.max(altitudeM, groundElevationM);
  const eyeMslM = Math.max(altitudeMslM, groundElevationM + EYE_HEIGHT_M);
  return { observer: { lat, lon, groundElevationM, altitudeMslM, eyeMslM }, relief };
}
