import * as fc from 'fast-check';

import { greatCircleM, travel } from '@core/geo/sphere';
import { runJob } from '@core/work/job';

import { meshCeilingM, meshTerrain, onPlane } from './terrainMesh';

const DENVER = { lat: 39.7392, lon: -104.9903 };
const hills = { heightAtM: (lat, lon) => 2000 + 900 * Math.sin(lat * 70) * Math.cos(lon * 50) };
const meshOf = (centre, radiusM, heights = hills, summits = []) =>
  runJob(meshTerrain(heights, centre, radiusM, summits), { sliceMs: Infinity });
const vertex = (mesh, index) => [...mesh.positionsM.subarray(index * 3, index * 3 + 3)];

/** By brute force: the highest upward-facing triangle over a point of the plane. */
function drawnHeightM({ positionsM: p, triangles }, [x, y]) {
  let highestM = null;
  for (let i = 0; i < triangles.length; i += 3) {
    const a = triangles[i] * 3;
    const b = triangles[i + 1] * 3;
    const c = triangles[i + 2] * 3;
    const wa = (p[b] - x) * (p[c + 1] - y) - (p[c] - x) * (p[b + 1] - y);
    const wb = (p[c] - x) * (p[a + 1] - y) - (p[a] - x) * (p[c + 1] - y);
    const wc = (p[a] - x) * (p[b + 1] - y) - (p[b] - x) * (p[a + 1] - y);
    if (wa < 0 || wb < 0 || wc < 0 || wa + wb + wc === 0) continue;
    const heightM = (wa * p[a + 2] + wb * p[b + 2] + wc * p[c + 2]) / (wa + wb + wc);
    if (highestM === null || heightM > highestM) highestM = heightM;
  }
  return highestM;
}

describe.each([
  ['Denver', DENVER, 230_000],
  ['Denver, close in', DENVER, 11_500],
  ['Utqiaġvik', { lat: 71.29, lon: -156.79 }, 230_000],
  ['the antimeridian', { lat: 51.9, lon: 179.95 }, 115_000],
  ['near the pole', { lat: 89.5, lon: 20 }, 230_000],
  ['the south pole', { lat: -90, lon: 0 }, 57_500],
])('a mesh around %s', (_, centre, radiusM) => {
  let mesh;
  beforeAll(async () => (mesh = await meshOf(centre, radiusM)));

  test('keeps to 150,000 triangles of finite numbers', () => {
    expect(mesh.triangles.length / 3).toBeLessThanOrEqual(150_000);
    expect(mesh.triangles.every((index) => index * 3 < mesh.positionsM.length)).toBe(true);
    expect(mesh.positionsM.every(Number.isFinite) && mesh.slopes.every(Number.isFinite)).toBe(true);
  });

  test('has no hole within its radius, and stays under its ceiling', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 1, max: 98 }),
        (bearingDeg, percent) => {
          const place = travel(centre, bearingDeg + 0.5, radiusM * (percent / 100) ** 2);
          const heightM = drawnHeightM(mesh, onPlane(centre, place));
          expect(heightM).not.toBeNull();
          expect(heightM).toBeLessThanOrEqual(meshCeilingM(mesh, place) + 0.01);
        },
      ),
      { seed: 5, numRuns: 20 },
    );
  });

  test('puts each vertex at its true distance, bearing and height', () => {
    for (let index = 0; index < mesh.lats.length * mesh.lons.length; index += 997) {
      const place = {
        lat: mesh.lats[Math.floor(index / mesh.lons.length)],
        lon: mesh.lons[index % mesh.lons.length],
      };
      if (greatCircleM(centre, place) > radiusM) continue;
      const [eastM, northM, heightM] = vertex(mesh, index);
      const [trueEastM, trueNorthM] = onPlane(centre, place);
      expect(Math.hypot(eastM - trueEastM, northM - trueNorthM)).toBeLessThan(1);
      expect(heightM).toBeCloseTo(hills.heightAtM(place.lat, ((place.lon + 540) % 360) - 180), 1);
    }
  });
});

test('a far summit that falls between the lines keeps its place and height', async () => {
  const summit = travel(DENVER, 217, 180_000);
  const lesser = travel(summit, 90, 50);
  const spire = {
    heightAtM: (lat, lon) => Math.max(0, 3000 - 5 * greatCircleM(summit, { lat, lon })),
  };
  const at = onPlane(DENVER, summit);
  expect(drawnHeightM(await meshOf(DENVER, 230_000, spire), at)).toBeLessThan(2000);
  const mesh = await meshOf(DENVER, 230_000, spire, [summit, lesser, { lat: 0, lon: 0 }]);
  expect(drawnHeightM(mesh, at)).toBeCloseTo(3000, 0);
  expect(meshCeilingM(mesh, summit)).toBe(3000);
  expect(meshCeilingM(mesh, { lat: 0, lon: 0 })).toBe(-Infinity);
});

test.each([0, 90, 180, 270, 45])(
  'a cone at bearing %d° is drawn as no needle',
  async (bearingDeg) => {
    for (const distanceM of [5100, 5300, 5500, 20_400]) {
      const summit = travel(DENVER, bearingDeg, distanceM);
      const cone = {
        heightAtM: (lat, lon) => Math.max(0, 3000 - greatCircleM(summit, { lat, lon })),
      };
      const mesh = await meshOf(DENVER, 230_000, cone, [summit]);
      expect(drawnHeightM(mesh, onPlane(DENVER, summit))).toBeCloseTo(3000, 0);
      // Seen 60 m to each side of the top, flat faces may fall further than the cone, but not twice.
      for (const sideDeg of [-90, 90]) {
        const aside = travel(summit, bearingDeg + sideDeg, 60);
        const heightsM = [-60, -30, 0, 30, 60].map((depthM) =>
          drawnHeightM(mesh, onPlane(DENVER, travel(aside, bearingDeg, depthM))),
        );
        expect(Math.max(...heightsM)).toBeGreaterThan(3000 - 2 * 60);
      }
    }
  },
);

test('slopes are the rise for a metre east and north', async () => {
  const ramp = {
    heightAtM(lat, lon) {
      const [eastM, northM] = onPlane(DENVER, { lat, lon });
      return 0.1 * eastM - 0.05 * northM;
    },
  };
  const { slopes } = await meshOf(DENVER, 11_500, ramp);
  expect(slopes.every((slope, i) => Math.abs(slope - (i % 2 ? -0.05 : 0.1)) < 0.001)).toBe(true);
});

test('along any line of sight, nearer triangles are drawn later', async () => {
  const mesh = await meshOf(DENVER, 57_500);
  const turnOfQuad = new Map();
  for (let i = 0; i < mesh.triangles.length; i += 6) turnOfQuad.set(mesh.triangles[i], i);
  for (let bearingDeg = 3; bearingDeg < 360; bearingDeg += 17) {
    const turns = [];
    for (let distanceM = 100; distanceM < 55_000; distanceM *= 1.5) {
      const { lat, lon } = travel(DENVER, bearingDeg, distanceM);
      const row = mesh.lats.findLastIndex((line) => line <= lat);
      turns.push(
        turnOfQuad.get(row * mesh.lons.length + mesh.lons.findLastIndex((line) => line <= lon)),
      );
    }
    expect(turns).toEqual([...turns].sort((a, b) => b - a));
    expect(turns[0]).toBeGreaterThan(turns.at(-1));
  }
});
