import { DEG_PER_RAD } from '@core/geo/angles';
import { CURVE_RAD_PER_M, elevationAngleDeg } from '@core/geo/elevationAngle';
import { greatCircleM, trueBearingDeg } from '@core/geo/sphere';
import type { Observer } from '@core/models/position';
import type { Skyline, SkylineLayer } from '@core/models/skyline';
import type { Job } from '@core/work/job';

import type { Pin } from './cell';
import { rayCasterFrom, type RayCaster } from './rays';
import { postSpacingM, type Relief } from './relief';

const STEP_DEG = 0.25;
const RAYS = 360 / STEP_DEG;
const RAYS_PER_PAUSE = 8;

/** Where sight lines take their first sample. */
const NEAREST_M = 250;
const BANDS = [
  { toM: 3_000, stepM: 125 },
  { toM: 8_000, stepM: 200 },
  { toM: 20_000, stepM: 250 },
  { toM: 45_000, stepM: 400 },
  { toM: 100_000, stepM: 500 },
  { toM: Infinity, stepM: 800 },
];

/** A ridge needs about this many posts between it and the viewer to be placed well. */
const TRUSTED_POSTS = 3;
/** The ground past the radius is taken as level with the rim's mean over this many rays each way. */
const RIM_RAYS = 60;

interface Band {
  fromM: number;
  toM: number;
  stepM: number;
  layer: SkylineLayer;
}

/** The terrain's outline and nearer ridges around the whole circle, out to `radiusM`. */
export function* traceSkyline(relief: Relief, observer: Observer, radiusM: number): Job<Skyline> {
  const caster = rayCasterFrom(relief, observer);
  const bands = bandsWithin(radiusM);
  const rimM = new Float32Array(RAYS);
  for (let ray = 0; ray < RAYS; ray += RAYS_PER_PAUSE) {
    traceRays(caster, bands, ray, rimM);
    yield;
  }
  for (const cell of relief.cells) {
    if (cell) markSummits(cell.pins, observer, bands);
    yield;
  }
  extendToHorizon(bands[bands.length - 1]!, observer.eyeMslM, rimM);
  return {
    stepDeg: STEP_DEG,
    layers: bands.map((band) => band.layer),
    trustedFromM: TRUSTED_POSTS * postSpacingM(relief, observer),
  };
}

function bandsWithin(radiusM: number): Band[] {
  return BANDS.map(({ toM, stepM }, index) => ({
    fromM: BANDS[index - 1]?.toM ?? NEAREST_M,
    toM: Math.min(toM, radiusM),
    stepM,
    layer: {
      angleDeg: new Float32Array(RAYS),
      distanceM: new Float32Array(RAYS),
      isCrest: new Uint8Array(RAYS),
    },
  })).filter(({ fromM }) => fromM < radiusM);
}

function traceRays(caster: RayCaster, bands: Band[], firstRay: number, rimM: Float32Array): void {
  for (let ray = firstRay; ray < firstRay + RAYS_PER_PAUSE; ray++) {
    caster.aim(ray * STEP_DEG);
    for (let index = 0; index < bands.length; index++) {
      traceBand(caster, bands[index]!, ray);
    }
    rimM[ray] = caster.groundAtM(bands[bands.length - 1]!.toM);
  }
}

function traceBand({ angleAtRad, firstAbove }: RayCaster, band: Band, ray: number): void {
  const { fromM, toM, stepM, layer } = band;
  // The last ray's ridge is nearly always this one's too, and lets most of the band be skipped.
  let bestM = ray > 0 ? layer.distanceM[ray - 1]! : toM;
  let bestRad = angleAtRad(bestM);
  const last = Math.floor(toM / stepM);
  for (let sample = Math.ceil(fromM / stepM); sample <= last; sample++) {
    sample = firstAbove(bestRad, stepM, sample, last);
    if (sample === 0) break;
    bestM = sample * stepM;
    bestRad = angleAtRad(bestM);
  }

  // The crest lies between samples.
  let isCrest = 1;
  for (let byM = stepM / 2; byM >= stepM / 4; byM /= 2) {
    const fartherRad = angleAtRad(bestM + byM);
    const risesBehind = fartherRad > bestRad;
    const triedM = risesBehind ? bestM + byM : bestM - byM;
    if (triedM > toM) isCrest = 0;
    if (triedM > toM || triedM < fromM) continue;
    const triedRad = risesBehind ? fartherRad : angleAtRad(triedM);
    if (triedRad <= bestRad) continue;
    bestM = triedM;
    bestRad = triedRad;
  }
  layer.angleDeg[ray] = bestRad * DEG_PER_RAD;
  layer.distanceM[ray] = bestM;
  layer.isCrest[ray] = isCrest;
}

/** Rays pass beside summits, so each summit lifts the nearest ray to its own angle. */
function markSummits(pins: Pin[], observer: Observer, bands: Band[]): void {
  for (let index = 0; index < pins.length; index++) {
    const pin = pins[index]!;
    if (!pin.isSummit) continue;
    const distanceM = greatCircleM(observer, pin);
    const layer = layerAt(bands, distanceM);
    if (!layer) continue;
    const ray = Math.round(trueBearingDeg(observer, pin) / STEP_DEG) % RAYS;
    const angleDeg = elevationAngleDeg(observer.eyeMslM, pin.heightM, distanceM);
    if (angleDeg <= layer.angleDeg[ray]!) continue;
    layer.angleDeg[ray] = angleDeg;
    layer.distanceM[ray] = distanceM;
    layer.isCrest[ray] = 1;
  }
}

function layerAt(bands: Band[], distanceM: number): SkylineLayer | undefined {
  return bands.find(({ fromM, toM }) => distanceM >= fromM && distanceM <= toM)?.layer;
}

/** From high up the horizon lies past the radius: 380 km off at 10,000 m. */
function extendToHorizon({ toM, layer }: Band, eyeMslM: number, rimM: Float32Array): void {
  let sumM = 0;
  for (let ray = -RIM_RAYS; ray <= RIM_RAYS; ray++) sumM += rimM[(ray + RAYS) % RAYS]!;
  for (let ray = 0; ray < RAYS; ray++) {
    const levelM = sumM / (2 * RIM_RAYS + 1);
    const horizonM = Math.sqrt(Math.max(0, eyeMslM - levelM) / CURVE_RAD_PER_M);
    const angleDeg = elevationAngleDeg(eyeMslM, levelM, horizonM);
    if (horizonM > toM && angleDeg > layer.angleDeg[ray]!) {
      layer.angleDeg[ray] = angleDeg;
      layer.distanceM[ray] = horizonM;
    }
    sumM += rimM[(ray + RIM_RAYS + 1) % RAYS]! - rimM[(ray - RIM_RAYS + RAYS) % RAYS]!;
  }
  // Nothing is drawn behind the last band.
  layer.isCrest.fill(1);
}
