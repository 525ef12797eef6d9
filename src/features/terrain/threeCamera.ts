import { PerspectiveCamera, Vector3 } from 'three';

import type { FlightCamera } from '@core/flight/camera';
import { DEG_PER_RAD } from '@core/geo/angles';
import { travel } from '@core/geo/sphere';
import { onPlane } from '@core/mesh/terrainMesh';
import type { LatLon } from '@core/models/position';
import { levelPose, offAxisDeg, viewAxes } from '@core/view/projection';

const FAR_M = 1_000_000;

/** A camera at the origin with the labels' own lens and axes, and where its eye is on a mesh's plane. */
export function threeCameraFor(
  camera: FlightCamera,
  meshCentre: LatLon,
  nearM: number,
): { three: PerspectiveCamera; eyeM: Vector3; planeHeadingDeg: number } {
  const [eastM, northM] = onPlane(meshCentre, camera);
  // The plane's north is true north only at its centre.
  const [aheadEastM, aheadNorthM] = onPlane(meshCentre, travel(camera, camera.headingDeg, 1000));
  const planeHeadingDeg = Math.atan2(aheadEastM - eastM, aheadNorthM - northM) * DEG_PER_RAD;
  const { forward, up } = viewAxes(levelPose(planeHeadingDeg, camera.pitchDeg));

  const fovDeg = 2 * offAxisDeg(camera, camera.heightPx / 2);
  const three = new PerspectiveCamera(fovDeg, camera.widthPx / camera.heightPx, nearM, FAR_M);
  three.up.set(up.x, up.y, up.z);
  three.lookAt(forward.x, forward.y, forward.z);
  return { three, eyeM: new Vector3(eastM, northM, camera.eyeMslM), planeHeadingDeg };
}
