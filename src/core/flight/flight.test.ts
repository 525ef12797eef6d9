import * as fc from 'fast-check';

import { elevationAngleDeg } from '@core/geo/elevationAngle';
import { greatCircleM, travel, trueBearingDeg } from '@core/geo/sphere';
import { levelPose, toScreen, viewAxes, worldVector } from '@core/view/projection';
import { testLandmark } from '@test/pack';

import { cameraBetween, cameraOnCourse, isSameStation, landEdgeDeg } from './camera';
import { clearOfGround, courseFrom, facingTheView, heightAboveM, steered } from './course';
import { drawnSightings, drawnSkyline } from './drawnScene';

const DENVER = { lat: 39.7392, lon: -104.9903, altitudeM: 0, altitudeRef: 'agl' };
const PHONE = { widthPx: 390, heightPx: 700 };
const DESKTOP = { widthPx: 1200, heightPx: 750 };
const observer = { ...DENVER, groundElevationM: 1600, altitudeMslM: 1600, eyeMslM: 1602 };

function sighting(kind, bearingDeg, distanceM, elevationM, visible = true) {
  const landmark = testLandmark({ kind, elevationM, ...travel(DENVER, bearingDeg, distanceM) });
  const angleDeg = elevationAngleDeg(observer.eyeMslM, elevationM, distanceM);
  return { landmark, bearingDeg, distanceM, elevationAngleDeg: angleDeg, visible, rank: 1 };
}

function rowShare(camera, angleDeg) {
  const axes = viewAxes(levelPose(camera.headingDeg, camera.pitchDeg));
  return toScreen(worldVector(camera.headingDeg, angleDeg), axes, camera).yPx / camera.heightPx;
}

describe('steering', () => {
  test('moves relative to the heading, and farther when higher', () => {
    const west = courseFrom(DENVER, 270);
    const ahead = steered(west, { forwardStrides: 2 }, 0).position;
    expect(greatCircleM(DENVER, ahead)).toBeCloseTo(2000, 3);
    expect(trueBearingDeg(DENVER, ahead)).toBeCloseTo(270, 6);
    const aside = steered(west, { rightStrides: -1 }, 10_000).position;
    expect(greatCircleM(DENVER, aside)).toBeCloseTo(7000, 3);
    expect(trueBearingDeg(DENVER, aside)).toBeCloseTo(180, 6);
  });

  test('flies on over the pole and the antimeridian', () => {
    let course = courseFrom({ ...DENVER, lat: 89.99, lon: 10 }, 0);
    for (let i = 0; i < 5; i++) course = steered(course, { forwardStrides: 1 }, 0);
    expect(course.position.lon).toBeCloseTo(-170, 3);
    expect(course.headingDeg).toBeCloseTo(180, 3);
    const edge = courseFrom({ ...DENVER, lon: 179.999 }, 90);
    expect(steered(edge, { forwardStrides: 1 }, 0).position.lon).toBeLessThan(-179.9);
  });

  test('turning, tilting and zooming keep the position, and zoom has limits', () => {
    const course = steered(
      courseFrom(DENVER, 355),
      { turnDeg: 10, tiltDeg: -4, zoomFactor: 99 },
      0,
    );
    expect(course).toMatchObject({ headingDeg: 5, tiltDeg: -4, zoom: 6 });
    expect(course.position).toBe(DENVER);
  });

  test('level flight climbs over ground in its way', () => {
    const level = { ...DENVER, altitudeM: 3000, altitudeRef: 'msl' };
    expect(clearOfGround(level, 2000)).toBe(level);
    expect(clearOfGround(level, 3400.2).altitudeM).toBe(3401);
    expect(clearOfGround(DENVER, 3400)).toBe(DENVER);
    expect([heightAboveM(level, 2000), heightAboveM(level, 3400)]).toEqual([1000, 0]);
  });
});

describe('the opening view', () => {
  const city = sighting('city', 10, 9000, 1600);
  const hidden = sighting('peak', 20, 90_000, 4400, false);
  const underfoot = sighting('peak', 30, 40, 1601);
  const peak = sighting('peak', 250, 60_000, 4300);
  const headingFor = (sightings) =>
    facingTheView(courseFrom(DENVER, 77), sightings, observer).headingDeg;

  test('faces the best visible peak, else the best landmark, else as before', () => {
    expect(headingFor([city, hidden, underfoot, peak, sighting('peak', 9, 5000, 2000)])).toBe(250);
    expect(headingFor([hidden, underfoot, city])).toBe(10);
    expect(headingFor([hidden])).toBe(77);
  });

  test.each([PHONE, DESKTOP])('has that peak mid-view, be it far or towering', (view) => {
    for (const subject of [peak, sighting('peak', 100, 4000, 3100)]) {
      const camera = cameraOnCourse(
        facingTheView(courseFrom(DENVER, 0), [subject], observer),
        1600,
        2e5,
        view,
      );
      const [drawn] = drawnSightings([subject], observer, camera);
      expect(rowShare(camera, drawn.elevationAngleDeg)).toBeGreaterThan(0.4);
      expect(rowShare(camera, drawn.elevationAngleDeg)).toBeLessThan(0.6);
    }
  });

  test.each([PHONE, DESKTOP])(
    'leaves sky over a towering peak, and the range behind it, all the way up',
    (view) => {
      const subject = sighting('peak', 325, 12_000, 3850);
      const peaks = [subject, sighting('peak', 330, 40_000, 5400)];
      const course = facingTheView(courseFrom(DENVER, 0), peaks, observer);
      for (let altitudeM = 0; altitudeM <= 15_000; altitudeM += 250) {
        const climbed = { ...course, position: { ...DENVER, altitudeM } };
        const camera = cameraOnCourse(climbed, 1600, 2e5, view);
        const topsDeg = drawnSightings(peaks, observer, camera).map((one) => one.elevationAngleDeg);
        const edgeDeg = landEdgeDeg(camera.eyeMslM - 1600, 2e5);
        const topShare = rowShare(camera, Math.max(...topsDeg, edgeDeg));
        expect(topShare).toBeGreaterThan(0.35);
        expect(topShare).toBeLessThan(0.5);
      }
    },
  );

  test('shows both land and sky at any altitude and radius', () => {
    const altitudes = fc.integer({ min: 0, max: 15_000 });
    fc.assert(
      fc.property(
        altitudes,
        fc.constantFrom(1e4, 5e4, 2e5),
        fc.constantFrom(PHONE, DESKTOP),
        (altitudeM, radiusM, view) => {
          const camera = cameraOnCourse(
            courseFrom({ ...DENVER, altitudeM }, 0),
            1600,
            radiusM,
            view,
          );
          expect(camera.eyeMslM).toBeGreaterThan(1600 + altitudeM);
          const share = rowShare(camera, landEdgeDeg(camera.eyeMslM - 1600, radiusM));
          expect(share).toBeGreaterThan(0.3);
          expect(share).toBeLessThan(0.6);
        },
      ),
      { seed: 12 },
    );
  });
});

test('a move takes the short way round, and a mere turn keeps its station', () => {
  const from = cameraOnCourse(courseFrom({ ...DENVER, lon: 179.9 }, 350), 0, 2e5, PHONE);
  const to = cameraOnCourse(courseFrom({ ...DENVER, lon: -179.7 }, 30), 0, 2e5, PHONE);
  const halfway = cameraBetween(from, to, 0.5);
  expect(halfway.lon).toBeCloseTo(-179.9, 4);
  expect(halfway.headingDeg).toBeCloseTo(10, 6);
  expect(isSameStation(from, halfway)).toBe(false);
  expect(isSameStation(from, cameraBetween(from, { ...from, headingDeg: 90 }, 0.3))).toBe(true);
  expect(cameraBetween(from, to, 1)).toBe(to);
});

describe('the scene as drawn', () => {
  const camera = { ...cameraOnCourse(courseFrom(DENVER, 0), 1600, 2e5, PHONE), eyeMslM: 1720 };
  // 2,580 m up, less 246 m for the curve, doubled, over 60 km.
  const DRAWN_DEG = 4.448;

  test('leaves out what is hidden, and all that was seen from elsewhere', () => {
    const sightings = [sighting('peak', 5, 9000, 1700, false), sighting('peak', 250, 60_000, 4300)];
    const drawn = drawnSightings(sightings, observer, camera);
    expect(drawn.map(({ elevationAngleDeg }) => elevationAngleDeg)).toEqual([
      expect.closeTo(DRAWN_DEG, 2),
    ]);
    expect(drawnSightings(sightings, { ...observer, lat: 40 }, camera)).toEqual([]);
  });

  test('takes the outline from the highest layer', () => {
    const layer = (heightM, distanceM) => ({
      angleDeg: Float32Array.of(elevationAngleDeg(observer.eyeMslM, heightM, distanceM)),
      distanceM: Float32Array.of(distanceM),
    });
    const layers = [layer(1650, 5000), layer(4300, 60_000), layer(4400, 150_000)];
    const [outline] = drawnSkyline({ layers }, observer, camera).layers;
    expect(outline.angleDeg[0]).toBeCloseTo(DRAWN_DEG, 2);
  });
});
