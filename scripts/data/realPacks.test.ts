import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { wrap180 } from '@core/geo/angles';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import { landmarksWithin } from '@core/landmarks/nearby';
import { surveyFrom } from '@core/landmarks/survey';
import { runJob } from '@core/work/job';
import { describeShared, sharedPath } from '@test/shared';

import { openPackFolder } from '../packFolder';
import { PROJECT_FOLDER } from './folders';

const DENVER = [39.7392, -104.9903];
const SEATTLE = [47.6062, -122.3321];
const ESTES_PARK = [40.4028, -105.5105];
/** A narrow window gives one label to about this much of the horizon on either side. */
const RIVALS_WITHIN_DEG = 6;

/** Builds a pack for the tests around it, by the command: inside Jest it takes ten times as long. */
function builtPack(...args) {
  const built = {
    /** What can be seen, best first. */
    async visibleFrom([lat, lon, altitudeM = 0]) {
      const viewpoint = { mode: 'manual', lat, lon, altitudeM, altitudeRef: 'agl' };
      const survey = await runJob(surveyFrom(built.pack, { viewpoint, radiusM: 200_000 }));
      return survey.sightings.filter(({ visible }) => visible);
    },
  };
  beforeAll(async () => {
    built.folder = mkdtempSync(join(tmpdir(), 'pack-'));
    execFileSync(
      process.execPath,
      [require.resolve('tsx/cli'), 'scripts/data/main.ts', ...args, '--out', built.folder],
      { cwd: PROJECT_FOLDER },
    );
    built.pack = await openPackFolder(built.folder);
    built.landmarks = await runJob(
      landmarksWithin(built.pack, { lat: 0, lon: 0 }, Math.PI * EARTH_RADIUS_M),
    );
  }, 600_000);
  afterAll(() => rmSync(built.folder, { recursive: true }));
  return built;
}

const nameOf = ({ landmark }) => landmark.name;

function winners(sightings) {
  return sightings.filter(
    (sighting) =>
      sighting ===
      sightings.find(
        ({ bearingDeg }) => Math.abs(wrap180(bearingDeg - sighting.bearingDeg)) < RIVALS_WITHIN_DEG,
      ),
  );
}

function itRanksAsALocalWould(built) {
  it.each([
    ['Denver', DENVER, ['Pikes Peak', 'Mount Blue Sky', 'Longs Peak']],
    [
      'City Park, behind downtown Denver',
      [39.7475, -104.945],
      ['Pikes Peak', 'Mount Blue Sky', 'Longs Peak'],
    ],
    ['Seattle', SEATTLE, ['Mount Rainier', 'Space Needle']],
    ['Estes Park', ESTES_PARK, ['Longs Peak', 'Twin Sisters Peaks']],
    [
      'San Francisco',
      [37.7544, -122.4477, 60],
      ['Mount Tamalpais', 'Mount Diablo', 'Golden Gate Bridge'],
    ],
    ['Honolulu', [21.3069, -157.8583, 30], ['Diamond Head']],
    ['Anchorage', [61.2181, -149.9003, 30], ['Mount Susitna', 'Flattop Mountain']],
    ['Chicago', [41.8781, -87.6298, 30], ['Willis Tower', 'Lake Michigan']],
    [
      'Mount Washington',
      [44.2705, -71.3033],
      ['Mount Adams', 'Mount Lafayette', 'Mount Mansfield'],
    ],
  ])('gives the labels from %s to the places it is known for', async (_, at, expected) => {
    expect(winners(await built.visibleFrom(at)).map(nameOf)).toEqual(
      expect.arrayContaining(expected),
    );
  });

  it.each([
    [/^Denver$/, 'City Park', [39.7475, -104.945]],
    [/^Chicago$/, 'the Loop', [41.8781, -87.6298]],
    [/^New York( City)?$/, 'Hoboken', [40.7365, -74.0275]],
    [/^Lake Michigan$/, "Chicago's shore", [41.8826, -87.6135]],
    [/^Logan International Airport$/, 'Castle Island', [42.338, -71.011]],
  ])('has %s in sight from the ground in %s', async (name, _, at) => {
    expect((await built.visibleFrom(at)).map(nameOf)).toContainEqual(expect.stringMatching(name));
  });

  it('leads with the main towns from the air', async () => {
    const best = (await built.visibleFrom([38.5, -98, 10_000])).slice(0, 10);
    expect(best.slice(0, 3).map(nameOf).sort()).toEqual(['Hutchinson', 'Salina', 'Wichita']);
    expect(best.filter(({ landmark }) => landmark.kind !== 'city')).toEqual([]);
  });

  it.each([
    ['city', 'CA', 'Los Angeles'],
    ['city', 'CA', 'San Francisco'],
    ['city', 'TX', 'Houston'],
    ['city', 'AZ', 'Phoenix'],
    ['city', 'PA', 'Philadelphia'],
    ['city', 'CO', 'Denver'],
    ['peak', 'CA', 'Mount Tamalpais'],
    ['peak', 'CA', 'Mount Whitney'],
    ['peak', 'AK', 'Denali'],
    ['park', 'WY', 'Yellowstone National Park'],
    ['structure', 'NV', 'Hoover Dam'],
    ['airport', 'CO', 'Denver International Airport'],
  ])('has one prominent %s in %s called %s', (kind, state, name) => {
    const found = built.landmarks.filter(
      (one) => one.name === name && one.kind === kind && one.state === state,
    );
    expect(found).toHaveLength(1);
    expect(found[0].prominence).toBeGreaterThan(160);
  });
}

describe('the starter pack', () => itRanksAsALocalWould(builtPack('--starter')));

describeShared('the full pack', () => {
  const built = builtPack('--from', sharedPath('data'));
  itRanksAsALocalWould(built);

  it('puts the skyline before hamlets, ponds and knolls', async () => {
    const southWest = (await built.visibleFrom(ESTES_PARK)).filter(
      ({ bearingDeg }) => bearingDeg > 190 && bearingDeg < 240,
    );
    const low = southWest.slice(0, 10).filter(({ landmark }) => !(landmark.elevationM > 3300));
    expect(southWest.length).toBeGreaterThan(10);
    expect(low.map(nameOf)).toEqual([]);
  });

  it('has each id once, and every peak of the visibility cases that still stands', () => {
    const ids = new Set(built.landmarks.map(({ id }) => id));
    expect(ids.size).toBe(built.landmarks.length);
    const cases = String(gunzipSync(readFileSync(sharedPath('truth/visibility.csv.gz'))));
    const missing = new Set(cases.match(/gnis:\d+/g).filter((id) => !ids.has(id)));
    // "Battle Mountain (historical)", in the Cripple Creek mining district.
    expect([...missing]).toEqual(['gnis:2814070']);
  });

  it('has current names only', () => {
    const inColorado = (name) =>
      built.landmarks.filter((one) => one.name === name && one.state === 'CO');
    expect(inColorado('Mount Blue Sky').map(({ id }) => id)).toEqual(['gnis:204716']);
    expect(inColorado('Mount Evans')).toHaveLength(1);
    const outdated = /\(historical\)|\bsquaw\b|^Clingmans Dome$|^New York City$|Fire Department/i;
    const found = built.landmarks.filter(
      ({ kind, name }) => kind !== 'airport' && outdated.test(name),
    );
    // One Minnesota town still has such a name in the current file.
    expect(found.map(({ id }) => id)).toEqual(['gnis:658441']);
  });

  it.each([
    ['HI', /^Makakilo/, 'Makakilo City'],
    ['NY', /^Carmel( Hamlet)?$/, 'Carmel'],
    ['NJ', /Far Hills$/, 'Far Hills'],
    ['FL', /^(Greater )?Northdale$/, 'Northdale'],
    ['TX', /^Cameron Park/, 'Cameron Park'],
  ])('lists once a town in %s that the census calls %s', (state, pattern, name) => {
    const towns = built.landmarks.filter((one) => one.kind === 'city' && one.state === state);
    expect(towns.map((town) => town.name).filter((one) => pattern.test(one))).toEqual([name]);
  });

  it('is at most 35 MB', () => {
    const sizes = readdirSync(built.folder).map((name) => statSync(join(built.folder, name)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(35e6);
  });
});
