import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeArrayBuffer } from 'geotiff';

import { travel } from '@core/geo/sphere';
import { packOf, testLandmark } from '@test/pack';
import { standAt } from '@test/terrain';

import { terrainEntries } from '.';

const folder = mkdtempSync(join(tmpdir(), 'terrain-'));
afterAll(() => rmSync(folder, { recursive: true }));
let files = 0;

/** Posts on the box's edges, as in DTED and SRTM. */
function tiff([west, south, east, north], seconds, heightAtM, tags = {}) {
  const step = seconds / 3600;
  const width = Math.round((east - west) / step) + 1;
  const height = Math.round((north - south) / step) + 1;
  const values = Float32Array.from({ length: width * height }, (_, at) =>
    heightAtM(north - Math.floor(at / width) * step, west + (at % width) * step),
  );
  const bytes = writeArrayBuffer(values, {
    width,
    height,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [step, step, 0],
    ModelTiepoint: [0, 0, 0, west - step / 2, north + step / 2, 0],
    ...tags,
  });
  const path = join(folder, `${files++}.tif`);
  writeFileSync(path, new Uint8Array(bytes));
  return path;
}

const HERE = { lat: 40.5, lon: -105.5 };
const BOX = [-107, 40, -104, 41];
const build = (paths, landmarks = [testLandmark(HERE)]) =>
  terrainEntries(paths, landmarks, () => {});

test.each([
  ['a whole cell', [-106, 40, -105, 41]],
  ['part of two cells', [-105.75, 40.25, -104.75, 40.75]],
])('a finer source over %s wins, with no step at its edges', async (_, box) => {
  const paths = [tiff(BOX, 150, () => 1000), tiff(box, 30, () => 1200)];
  const { entries } = await build(paths);
  const { relief } = await standAt(await packOf(entries), HERE);
  expect(relief.heightAtM(40.5, -105.5)).toBe(1200);
  expect(relief.heightAtM(40.5, -106.5)).toBe(1000);
  for (let lon = -106.5; lon < -104.5; lon += 0.001) {
    const stepM = relief.heightAtM(40.5, lon + 0.001) - relief.heightAtM(40.5, lon);
    expect(Math.abs(stepM)).toBeLessThan(6);
  }
  expect((await build([...paths].reverse())).entries).toEqual(entries);
});

test('a void is filled from the coarser source, or else is sea level', async () => {
  const holed = tiff(BOX, 30, (_, lon) => (Math.abs(lon + 105.5) < 0.1 ? -32_768 : 1200));
  expect((await build([holed])).heightAtM(40.5, -105.5)).toBe(0);
  expect((await build([holed, tiff(BOX, 150, () => 900)])).heightAtM(40.5, -105.5)).toBe(900);
});

test('posts that are off the stored lattice keep their place', async () => {
  const slopeM = (lat, lon) => 1000 * (lat - 39) + 2000 * (lon + 107);
  const { heightAtM } = await build([tiff([-106.042, 39.958, -104.958, 41.042], 300, slopeM)]);
  expect(Math.abs(heightAtM(40.31, -105.62) - slopeM(40.31, -105.62))).toBeLessThan(1);
});

test('a summit on the antimeridian is raised on both sides, gently', async () => {
  const paths = [
    tiff([179, 51, 180, 52], 30, () => 100),
    tiff([-180, 51, -179, 52], 30, () => 100),
  ];
  const peak = testLandmark({ lat: 51.5, lon: 179.999, elevationM: 240 });
  const { relief } = await standAt(await packOf((await build(paths, [peak])).entries), peak);
  const heightsM = Array.from({ length: 41 }, (_, at) => {
    const { lat, lon } = travel(peak, 90, (at - 20) * 50);
    return relief.heightAtM(lat, lon);
  });
  expect(heightsM[20]).toBeGreaterThan(238);
  heightsM.forEach((heightM, at) => expect(Math.abs(heightM - heightsM[40 - at])).toBeLessThan(3));
  expect(heightsM[20] - heightsM[21]).toBeLessThan(50 * Math.tan(0.6));
});

test.each([
  ['a summit in feet', { kind: 'peak', elevationM: 3400 }],
  ['a summit below the grid', { kind: 'peak', elevationM: 0 }],
  ['a summit of unknown height on a plain', { kind: 'peak' }],
  ['a town sunk in a plain', { kind: 'city', elevationM: 900 }],
])('%s leaves the grid alone', async (_, fields) => {
  const { heightAtM } = await build(
    [tiff(BOX, 30, () => 1000)],
    [testLandmark({ ...HERE, ...fields })],
  );
  expect(heightAtM(HERE.lat, HERE.lon)).toBe(1000);
});

test('a summit of unknown height is not hidden by the rounded top of its own hill', async () => {
  // The grid's top lies 330 m short of the summit.
  const hillM = (lat, lon) => Math.max(0, 600 - 15_000 * Math.hypot(lat - 40.5, lon + 105.5));
  const peak = testLandmark({ lat: 40.503, lon: -105.5 });
  const { entries } = await build([tiff(BOX, 30, hillM)], [peak]);
  const { look } = await standAt(await packOf(entries), { lat: 40.1, lon: -105.5 });
  expect(look(peak).visible).toBe(true);
});

test('terrain far from every landmark is left out', async () => {
  const { heightAtM } = await build([tiff([-107, 40, -95, 41], 150, () => 1000)]);
  expect([heightAtM(40.5, -103), heightAtM(40.5, -96)]).toEqual([1000, 0]);
});

test('a file that is not usable is named, with the cause', async () => {
  const page = join(folder, 'page.tif');
  writeFileSync(page, '<html>Not found</html>');
  await expect(build([page])).rejects.toThrow(/page\.tif is not a usable elevation GeoTIFF/);

  const cut = tiff(BOX, 150, () => 1000);
  writeFileSync(cut, readFileSync(cut).subarray(0, 3000));
  await expect(build([cut])).rejects.toThrow(cut);

  const projected = tiff(BOX, 150, () => 1000, { GTModelTypeGeoKey: 1 });
  await expect(build([projected])).rejects.toThrow(/not in degrees/);
  await expect(build([tiff(BOX, 150, () => 14_000)])).rejects.toThrow(/a height of 14000 m/);
});
