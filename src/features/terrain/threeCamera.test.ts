import * as fc from 'fast-check';
import { Vector3 } from 'three';

import { HEIGHT_STRETCH, cameraOnCourse } from '@core/flight/camera';
import { courseFrom } from '@core/flight/course';
import { drawnSightings } from '@core/flight/drawnScene';
import { CURVE_RAD_PER_M, elevationAngleDeg } from '@core/geo/elevationAngle';
import { travel } from '@core/geo/sphere';
import { onPlane } from '@core/mesh/terrainMesh';
import { levelPose, toScreen, viewAxes, worldVector } from '@core/view/projection';

import { threeCameraFor } from './threeCamera';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('three draws a summit within half a pixel of its label, also far from the middle of a mesh', () => {
  const cases = fc.record({
    lat: between(-70, 72),
    lon: between(-180, 180),
    altitudeM: between(0, 15_000),
    headingDeg: between(0, 360),
    offAxisDeg: between(-15, 15),
    distanceM: between(20_000, 200_000),
    summitM: between(0, 6000),
    strayM: between(0, 20_000),
  });
  fc.assert(
    fc.property(cases, ({ headingDeg, offAxisDeg, distanceM, summitM, strayM, ...place }) => {
      const course = courseFrom({ ...place, altitudeRef: 'agl' }, headingDeg);
      const camera = cameraOnCourse(course, 500, 200_000, { widthPx: 1200, heightPx: 750 });
      const observer = { ...place, eyeMslM: 502 + place.altitudeM };
      const landmark = travel(place, headingDeg + offAxisDeg, distanceM);
      const angleDeg = elevationAngleDeg(observer.eyeMslM, summitM, distanceM);
      const seen = { landmark, distanceM, elevationAngleDeg: angleDeg, visible: true };
      const [drawn] = drawnSightings([seen], observer, camera);
      const axes = viewAxes(levelPose(camera.headingDeg, camera.pitchDeg));
      const label = toScreen(worldVector(drawn.bearingDeg, drawn.elevationAngleDeg), axes, camera);

      const centre = travel(place, 100, strayM);
      const { three, eyeM } = threeCameraFor(camera, centre, 10);
      // What the vertex shader does.
      const vertex = new Vector3(...onPlane(centre, landmark), summitM).sub(eyeM);
      vertex.z = (vertex.z - (vertex.x ** 2 + vertex.y ** 2) * CURVE_RAD_PER_M) * HEIGHT_STRETCH;
      three.updateMatrixWorld();
      const { x, y } = vertex.project(three);
      expect(Math.hypot((1 + x) * 600 - label.xPx, (1 - y) * 375 - label.yPx)).toBeLessThan(0.5);
    }),
    { seed: 3, numRuns: 200 },
  );
});
