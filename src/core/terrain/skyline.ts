import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { travel } from '@core/geo/sphere';
import type { Observer } from '@core/models/position';
import type { Skyline } from '@core/models/skyline';
import type { Job } from '@core/work/job';

import { postSpacingM, type Relief } from './relief';

const STEP_DEG = 0.25;
const RAYS = 360 / STEP_DEG;
const BAND_ENDS_M = [3_000, 8_000, 20_000, 45_000, 100_000, Infinity];

export function* traceSkyline(relief: Relief, observer: Observer, radiusM: number): Job<Skyline> {
  const layers = BAND_ENDS_M.map(() => ({
    angleDeg: new Float32Array(RAYS).fill(-90),
    distanceM: new Float32Array(RAYS),
    isCrest: new Uint8Array(RAYS),
  }));
  for (let ray = 0; ray < RAYS; ray++) {
    let band = 0;
    for (let alongM = 250; alongM <= radiusM; alongM += Math.max(250, alongM / 80)) {
      if (alongM > BAND_ENDS_M[band]!) band++;
      const layer = layers[band]!;
      const { lat, lon } = travel(observer, ray * STEP_DEG, alongM);
      const angleDeg = elevationAngleDeg(observer.eyeMslM, relief.heightAtM(lat, lon), alongM);
      const rises = angleDeg > layer.angleDeg[ray]!;
      layer.isCrest[ray] = rises ? 0 : 1;
      if (!rises) continue;
      layer.angleDeg[ray] = angleDeg;
      layer.distanceM[ray] = alongM;
    }
    yield;
  }
  return {
    stepDeg: STEP_DEG,
    layers: layers.filter((layer) => layer.distanceM[0]! > 0),
    trustedFromM: 3 * postSpacingM(relief, observer),
  };
}
