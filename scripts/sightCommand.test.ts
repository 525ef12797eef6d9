import { testLandmark, testPack } from '@test/pack';

import { sightCommand } from './sightCommand';

const PIKES_PEAK = { id: 'gnis:204770', name: 'Pikes Peak', lat: 38.8405322, lon: -105.0442048 };
const pack = testPack({ landmarks: [testLandmark({ ...PIKES_PEAK, elevationM: 4302 })] });
const sight = (line) => sightCommand(line.split(' '), () => pack);
const DENVER = '--at=39.7392,-104.9903';

test('--json gives exactly the documented fields', async () => {
  expect(JSON.parse(await sight(`${DENVER} --alt 1600 --ref msl --json`))).toEqual([
    {
      ...PIKES_PEAK,
      kind: 'peak',
      elevationM: 4302,
      distanceM: expect.closeTo(100_030, -2),
      bearingDeg: expect.closeTo(182.7, 1),
      elevationAngleDeg: expect.closeTo(1.156, 2),
      visible: true,
    },
  ]);
  expect(await sight(`${DENVER} --radius 100 --json`)).toBe('[]');
});

test('the table names what is in sight, and says when the place is not covered', async () => {
  expect(await sight(DENVER)).toMatch(
    /1 of 1 landmarks.*\n +183° S +100.0 km .* peak +Pikes Peak$/,
  );
  expect(await sight('--at -33.87,151.21')).toMatch(/−33.8700, 151.2100.*\nFew landmarks here/);
});

test.each(['90,0', '0,0', '40,105', '39,-105', '39°44′N,104°59′W'])(
  '--at=%s is a place',
  async (at) => {
    expect(await sight(`--at=${at} --radius 1 --json`)).toBe('[]');
  },
);

test.each([
  ['', '--at needs a latitude and a longitude'],
  ['--at=39.7', '--at needs a latitude and a longitude'],
  ['--at=-104.99,39.74', 'Latitude must be from −90 to 90'],
  ['--at=39.74,200', 'Longitude must be from −180 to 180'],
  [`${DENVER} --alt -5`, 'Altitude must be 0 or more'],
  [`${DENVER} --alt 15001`, 'Altitude must be 15,000 m or less'],
  [`${DENVER} --alt high`, 'Write the altitude as a number'],
  [`${DENVER} --ref ground`, '--ref must be agl or msl'],
  [`${DENVER} --radius 0`, '--radius must be'],
  [`${DENVER} --radius 201`, 'up to 200'],
  [`${DENVER} --radius far`, '--radius must be'],
  [`${DENVER} --jsno`, "Unknown option '--jsno'"],
])('"%s" is refused', async (line, reason) => {
  await expect(sight(line)).rejects.toThrow(reason);
});
