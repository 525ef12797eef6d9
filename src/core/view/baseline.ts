import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';

const REACH_DEG = 9;

function highestByDegree(skyline: Skyline | null, sightings: readonly Sighting[]): Float32Array {
  const topsDeg = new Float32Array(360).fill(-Infinity);
  const lift = (bearingDeg: number, angleDeg: number): void => {
    const at = Math.round(bearingDeg) % 360;
    if (angleDeg > topsDeg[at]!) topsDeg[at] = angleDeg;
  };
  if (skyline) {
    for (const { angleDeg } of skyline.layers) {
      for (let i = 0; i < angleDeg.length; i++) lift(i * skyline.stepDeg, angleDeg[i]!);
    }
    return topsDeg;
  }
  topsDeg.fill(0);
  for (const { visible, landmark, bearingDeg, elevationAngleDeg } of sightings) {
    if (visible && landmark.kind === 'peak') lift(bearingDeg, elevationAngleDeg);
  }
  return topsDeg;
}

function aroundEach(
  values: Float32Array,
  first: number,
  fold: (total: number, value: number) => number,
): Float32Array {
  return values.map((_, at) => {
    let total = first;
    for (let i = -REACH_DEG; i <= REACH_DEG; i++)
      total = fold(total, values[(at + i + 360) % 360]!);
    return total;
  });
}

/**
 * A smooth line that clears the skyline, for labels to stand on: its elevation angle at a bearing.
 * Until the skyline is traced, the visible peaks stand in for it.
 */
export function baselineOver(
  skyline: Skyline | null,
  sightings: readonly Sighting[],
): (bearingDeg: number) => number {
  const crestsDeg = aroundEach(highestByDegree(skyline, sightings), -Infinity, Math.max);
  const lineDeg = aroundEach(crestsDeg, 0, (sum, value) => sum + value / (2 * REACH_DEG + 1));
  return (bearingDeg) => {
    const at = Math.floor(bearingDeg);
    const share = bearingDeg - at;
    return lineDeg[at % 360]! * (1 - share) + lineDeg[(at + 1) % 360]! * share;
  };
}
