import { meshCeilingM, type TerrainMesh } from '@core/mesh/terrainMesh';

import type { FlightCamera } from './camera';

/** The least height of the camera over what is drawn. The near plane lies within it. */
export const CLEARANCE_M = 30;

/** The camera, lifted if it would be in or under the drawn ground. */
export function clearOfMesh(camera: FlightCamera, mesh: TerrainMesh | undefined): FlightCamera {
  const floorM = mesh ? meshCeilingM(mesh, camera) + CLEARANCE_M : -Infinity;
  return camera.eyeMslM < floorM ? { ...camera, eyeMslM: floorM } : camera;
}
