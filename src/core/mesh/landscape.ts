import { greatCircleM } from '@core/geo/sphere';
import { landmarksInBox } from '@core/landmarks/nearby';
import type { LatLon } from '@core/models/position';
import type { Pack } from '@core/pack/reader';
import { loadRelief, type Relief } from '@core/terrain/relief';
import type { Job } from '@core/work/job';

import { meshTerrain, reachDeg, type TerrainMesh } from './terrainMesh';

/** The mesh runs on past the radius, to fade into haze there and to last until the next is ready. */
export const MESH_REACH = 1.15;
const SUMMITS_PINNED = 1000;
/** Close by, minor summits get labels too, which would float above a mesh that missed them. */
const NEAR = { withinM: 15_000, summitsPinned: 100 };

/** What the Terrain tab flies over. */
export interface Landscape {
  /** The view's radius. */
  radiusM: number;
  relief: Relief;
  mesh: TerrainMesh;
}

function greatestPeaks(pack: Pack, centre: LatLon, radiusM: number, count: number): Job<LatLon[]> {
  const { lat, lon } = centre;
  const reach = reachDeg(centre, radiusM);
  const box = [lon - reach.lon, lat - reach.lat, lon + reach.lon, lat + reach.lat] as const;
  return landmarksInBox(pack, box, ['peak'], count);
}

export function* loadLandscape(pack: Pack, { lat, lon }: LatLon, radiusM: number): Job<Landscape> {
  const centre = { lat, lon };
  const meshRadiusM = radiusM * MESH_REACH;
  const relief = yield* loadRelief(pack, centre, meshRadiusM);
  const peaks = [
    ...(yield* greatestPeaks(pack, centre, radiusM, SUMMITS_PINNED)),
    ...(yield* greatestPeaks(pack, centre, Math.min(radiusM, NEAR.withinM), NEAR.summitsPinned)),
  ];
  return { radiusM, relief, mesh: yield* meshTerrain(relief, centre, meshRadiusM, peaks) };
}

/** The height of the ground, or null where this landscape does not reach. */
export function groundInM({ mesh, relief, radiusM }: Landscape, place: LatLon): number | null {
  return greatCircleM(mesh.centre, place) > radiusM ? null : relief.heightAtM(place.lat, place.lon);
}

/** A mesh is finest at its centre. The higher the eye, the farther it may stray from there. */
export function suitsView(
  landscape: Landscape,
  place: LatLon,
  aboveGroundM: number,
  radiusM: number,
): boolean {
  const slackM = Math.min(300 + aboveGroundM / 2, radiusM / 30);
  return landscape.radiusM === radiusM && greatCircleM(landscape.mesh.centre, place) <= slackM;
}
