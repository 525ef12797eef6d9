import * as fc from 'fast-check';

import { greatCircleM } from '@core/geo/sphere';
import { LANDMARK_KINDS, plainLandmark } from '@core/models/landmark';
import { runJob } from '@core/work/job';
import { packOf, testLandmark, testPack } from '@test/pack';

import { interpret } from './query';
import { landmarkOf } from './resolve';
import { searchNames } from './search';
import { beginsCommonWord, filedWords, nameWords } from './words';
import { nameIndexEntries } from './writer';

const DENVER = { lat: 39.7392, lon: -104.9903 };

const PLACES = [
  ['Mount Rainier', 'peak', 'WA', 46.8529, -121.7604, 250],
  ['Mount Rainier', 'city', 'MD', 38.9415, -76.965, 110],
  ['Rainier', 'city', 'OR', 46.089, -122.936, 95],
  ['Mount Rainier National Park', 'park', 'WA', 46.86, -121.7, 255],
  ['Pikes Peak', 'peak', 'CO', 38.8405322, -105.0442048, 240],
  ['Pikes Peak', 'peak', 'IA', 42.99, -91.16, 60],
  ['Mount Saint Helens', 'peak', 'WA', 46.1912, -122.1944, 230],
  ['Mount Stuart', 'peak', 'WA', 47.4751, -120.9031, 200],
  ['St. Louis', 'city', 'MO', 38.627, -90.1994, 190],
  ['Sterling', 'city', 'CO', 40.6255, -103.2077, 130],
  ['Cañon City', 'city', 'CO', 38.441, -105.2425, 140],
  ['Haleakalā', 'peak', 'HI', 20.7097, -156.2533, 220],
  ['Haleakalā National Park', 'park', 'HI', 20.72, -156.17, 230],
  ['Puʻu ʻŌʻō', 'peak', 'HI', 19.39, -155.1, 90],
  ['Springfield', 'city', 'MO', 37.209, -93.2923, 180],
  ['Springfield', 'city', 'IL', 39.7817, -89.6501, 170],
  ['Springfield', 'city', 'WV', 39.45, -78.69, 50],
  ['Lake Tahoe', 'lake', 'NV', 39.09, -120.04, 150],
  ['Tahoe City', 'city', 'CA', 39.17, -120.14, 160],
  ['Denali', 'peak', 'AK', 63.0692, -151.007, 255],
  ['Washington', 'city', 'DC', 38.8951, -77.0364, 220],
  ['Washington', 'city', 'MT', 46.8, -112.6, 30],
  ['Mount Washington', 'peak', 'NH', 44.2705, -71.3033, 210],
  ["Chicago O'Hare International Airport", 'airport', 'IL', 41.9786, -87.9048, 170],
  ['McKinley', 'city', 'MN', 47.51, -92.41, 50],
  ['Bear Lake', 'lake', 'ME', 44.3, -70.3, 40],
  ['Bear Lake', 'lake', 'CO', 40.3133, -105.6483, 40],
  ['Mountain Lake', 'lake', 'VA', 37.36, -80.53, 40],
  ['Constructor', 'city', 'TX', 31, -99, 30],
].map(([name, kind, state, lat, lon, prominence]) =>
  testLandmark({ name, kind, state, lat, lon, prominence }),
);

describe('as people type', () => {
  const opened = testPack({ landmarks: PLACES, entries: nameIndexEntries(PLACES) });
  const find = async (query) =>
    (await runJob(searchNames(await opened, query, DENVER))).map(
      (hit) => `${hit.name}, ${hit.state}`,
    );

  test.each([
    ['mt rainier', 'Mount Rainier, WA'],
    ['  RAINIER,   Mt. ', 'Mount Rainier, WA'],
    ['rainier', 'Mount Rainier, WA'],
    ["pike's peak", 'Pikes Peak, CO'],
    ['Pike’s Pk', 'Pikes Peak, CO'],
    ['pike´s peak', 'Pikes Peak, CO'],
    ['pikes peak iowa', 'Pikes Peak, IA'],
    ['mount st. helens', 'Mount Saint Helens, WA'],
    ['mt.st.helens', 'Mount Saint Helens, WA'],
    ['saint louis', 'St. Louis, MO'],
    ['canon city', 'Cañon City, CO'],
    ['can\u0303on\u00a0city', 'Cañon City, CO'],
    ['ｃａｎｏｎ', 'Cañon City, CO'],
    ['haleakala', 'Haleakalā, HI'],
    ["pu'u o'o", 'Puʻu ʻŌʻō, HI'],
    ['springfield', 'Springfield, MO'],
    ['springfield il', 'Springfield, IL'],
    ['Springfield, Illin', 'Springfield, IL'],
    ['illinois springfield', 'Springfield, IL'],
    ['springfield west virginia', 'Springfield, WV'],
    ['tahoe', 'Lake Tahoe, NV'],
    ['mount denali', 'Denali, AK'],
    ['Washington, D.C.', 'Washington, DC'],
    ['mt washington', 'Mount Washington, NH'],
    ['o hare', "Chicago O'Hare International Airport, IL"],
    ['ohare intl', "Chicago O'Hare International Airport, IL"],
    ['mc kinley', 'McKinley, MN'],
    ['lake mountain', 'Mountain Lake, VA'],
    ['constructor', 'Constructor, TX'],
  ])('%j finds %s first', async (query, first) => {
    expect((await find(query))[0]).toBe(first);
  });

  test('the nearer of two equal namesakes leads', async () => {
    expect(await find('bear lake')).toEqual(['Bear Lake, CO', 'Bear Lake, ME']);
  });

  test('a short form at the end may also be a word half typed', async () => {
    expect(await find('mt st')).toEqual(['Mount Saint Helens, WA', 'Mount Stuart, WA']);
    expect(await find('st')).toEqual(expect.arrayContaining(['St. Louis, MO', 'Sterling, CO']));
  });

  test('one word of a name answers one typed word', async () => {
    expect(await find('denali den')).toEqual([]);
  });

  test.each(['', 'p', ' p ', '.*', '((', '東京', '😀😀', `pikes${' '.repeat(196)}`])(
    '%j finds nothing',
    async (query) => expect(await find(query)).toEqual([]),
  );

  test('200 characters are accepted', async () => {
    expect(await find(`denali${' '.repeat(194)}`)).toEqual(['Denali, AK']);
  });

  test('every result leads to its own record', async () => {
    const pack = await opened;
    for (const place of PLACES) {
      const hits = await runJob(searchNames(pack, `${place.name} ${place.state}`, DENVER));
      const hit = hits.find(({ state }) => state === place.state);
      expect(Math.abs(hit.distanceM - greatCircleM(DENVER, place))).toBeLessThan(30);
      expect(plainLandmark(await runJob(landmarkOf(pack, hit)))).toEqual(place);
    }
  });

  test('a result with no record is an error', async () => {
    const stray = { ...PLACES[0], name: 'Nowhere' };
    await expect(runJob(landmarkOf(await opened, stray))).rejects.toThrow('no record');
  });
});

test('a landmark in an unknown state stops the build', () => {
  expect(() => nameIndexEntries([testLandmark({ state: 'BC' })])).toThrow('"BC"');
});

describe('against a scan of every name', () => {
  const WORDS = (
    'Lake Mount Mountain Peak Park Pond Saint La Lamb Lark Larch Laurel Long Lost Bear Beaver ' +
    'Bell Big Moose Mole Mill Pine Pike Star Stone Iowa Co 12'
  ).split(' ');
  // On the index's own grid, so that both sides measure the same distances.
  const degrees = (min, max) =>
    fc.noBias(fc.integer({ min: min * 2880, max: max * 2880 })).map((steps) => steps / 2880);
  const position = fc.oneof(
    { weight: 8, arbitrary: fc.record({ lat: degrees(25, 49), lon: degrees(-125, -67) }) },
    { weight: 1, arbitrary: fc.record({ lat: degrees(-15, 72), lon: degrees(-180, 180) }) },
  );
  const words = fc.array(fc.noBias(fc.constantFrom(...WORDS)), { minLength: 1, maxLength: 3 });
  const landmarks = fc
    .sample(
      fc.record({
        words,
        position,
        kind: fc.constantFrom(...LANDMARK_KINDS),
        state: fc.constantFrom('CO', 'IA', 'LA', 'MO', 'MT', 'PA', 'WY'),
        share: fc.noBias(fc.nat(1000)),
      }),
      { numRuns: 12_000, seed: 6 },
    )
    .map(({ words, position, kind, state, share }) => {
      const prominence = Math.round(255 * (share / 1000) ** 4);
      return testLandmark({ name: words.join(' '), ...position, kind, state, prominence });
    });
  const entries = nameIndexEntries(landmarks);
  const wordsOf = new Map(landmarks.map((one) => [one, nameWords(one.name)]));

  const pairsOff = ([first, ...rest], words, fits) =>
    first === undefined ||
    words.some((word, at) => fits(word, first) && pairsOff(rest, words.toSpliced(at, 1), fits));
  const isSame = (typed, words) =>
    typed.length === words.length && pairsOff(typed, words, (a, b) => a === b);

  function fits(landmark, { words: typed, isWhole, states }) {
    const words = wordsOf.get(landmark);
    if (states && !states.includes(landmark.state)) return false;
    if (isWhole) {
      const isLed = ['mount', 'lake'].includes(words[0]);
      return isSame(typed, words) || (isLed && isSame(typed, words.slice(1)));
    }
    if (!pairsOff(typed, words, (word, start) => word.startsWith(start))) return false;
    const longest = typed.reduce((a, b) => (b.length > a.length ? b : a));
    return (
      !typed.every(beginsCommonWord) ||
      filedWords(words, landmark.prominence).some((word) => word.startsWith(longest))
    );
  }

  function scanAll(query, from) {
    const groups = interpret(query);
    return landmarks
      .map((one) => ({
        one,
        group: groups.findIndex((group) => group.some((way) => fits(one, way))),
      }))
      .filter(({ group }) => group >= 0)
      .map(({ one, group }) => {
        const score = one.prominence - 10 * Math.log2(1 + greatCircleM(from, one) / 10_000);
        return { one, group, score };
      })
      .sort((a, b) => a.group - b.group || b.score - a.score)
      .slice(0, 50)
      .map(({ one }) => one);
  }

  const shown = ({ name, kind, state, lat, lon }) =>
    `${name} ${kind} ${state} ${Math.round(lat * 2880)} ${Math.round(lon * 2880)}`;

  test('the results and their order are the same', async () => {
    const pack = await packOf(entries);
    const typedWord = fc
      .tuple(fc.constantFrom(...WORDS, 'mt', 'st', 'pa'), fc.integer({ min: 1, max: 9 }))
      .map(([word, length]) => word.slice(0, length));
    const query = fc.array(typedWord, { minLength: 1, maxLength: 3 }).map((all) => all.join(' '));
    let fullPages = 0;
    await fc.assert(
      fc.asyncProperty(query, position, async (text, from) => {
        const hits = await runJob(searchNames(pack, text, from));
        expect(hits.map(shown)).toEqual(scanAll(text, from).map(shown));
        if (hits.length === 50) fullPages++;
      }),
      { numRuns: 200, seed: 6 },
    );
    expect(fullPages).toBeGreaterThan(50);
  });

  test('two letters read a fraction of their blocks', async () => {
    const pack = await packOf(entries);
    const read = jest.spyOn(pack, 'read');
    expect(await runJob(searchNames(pack, 'la', DENVER))).toHaveLength(50);
    const blockCount = entries.filter(({ key }) => key.startsWith('names/l/')).length;
    expect(read.mock.calls.length).toBeLessThan(blockCount / 2);
  });

  test('the index does not depend on the order of the landmarks', () => {
    const digest = (all) => all.map(({ bytes }) => Buffer.from(bytes).toString('base64'));
    expect(digest(nameIndexEntries([...landmarks].reverse()))).toEqual(digest(entries));
  });
});
