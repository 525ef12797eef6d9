import { hash } from 'node:crypto';
import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { strToU8, zipSync } from 'fflate';

import { MANIFEST_FILE } from '@core/pack/format';

import { openPackFolder } from '../packFolder';
import { buildPack } from './buildPack';
import { ensurePack } from './ensurePack';
import { STARTER_TERRAIN_FOLDER } from './folders';

const GNIS = [
  '\ufefffeature_id|feature_name|feature_class|state_name|prim_lat_dec|prim_long_dec',
  '1|Puʻu Test|Summit|Hawaii|19.5|-155.3',
].join('\r\n');
const EXTRA =
  'id,name,kind,lat,lon,elevationM,heightM,state\ngnis:1,Old,peak,19.5,-155.3,1500,,HI\n';

const root = mkdtempSync(join(tmpdir(), 'build-'));
const packFolder = join(root, 'pack');
const quiet = () => {};
let folders = 0;

function sourceFolder(changes = {}) {
  const folder = join(root, `sources-${folders++}`);
  for (const part of ['gnis', 'extra', 'elevation'])
    mkdirSync(join(folder, part), { recursive: true });
  copyFileSync(
    join(STARTER_TERRAIN_FOLDER, 'hawaii-300s.tif'),
    join(folder, 'elevation/hawaii.tif'),
  );
  const files = {
    'gnis/DomesticNames_HI.zip': zipSync({ 'Text/DomesticNames_HI.txt': strToU8(GNIS) }),
    'extra/summits-2021.csv.gz': gzipSync(EXTRA),
    'extra/older.csv': EXTRA.replace('1500', '1400'),
    ...changes,
  };
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(folder, name), bytes);
  return folder;
}

function digests(folder) {
  return readdirSync(folder).map((name) => [name, hash('sha1', readFileSync(join(folder, name)))]);
}

const lines = [];
let landmarks;

beforeAll(async () => {
  landmarks = await buildPack(sourceFolder(), packFolder, (line) => lines.push(line));
});
afterAll(() => rmSync(root, { recursive: true }));

describe('buildPack', () => {
  it('reads zipped, gzipped and plain sources, the newest first', () => {
    expect(landmarks.find(({ id }) => id === 'gnis:1')).toMatchObject({
      name: 'Puʻu Test',
      elevationM: 1500,
      sourceId: '1',
    });
  });

  it('reports progress, counts, and the states without a current file', async () => {
    const { info } = await openPackFolder(packFolder);
    expect(info.edition).toBe('full');
    expect(info.counts.peak).toBe(landmarks.filter(({ kind }) => kind === 'peak').length);
    expect(info.statesLackingCurrent).toContain('CO');
    expect(info.statesLackingCurrent).not.toContain('HI');
    const peaks = landmarks.filter(({ kind, state }) => kind === 'peak' && state === 'HI');
    const log = lines.join('\n');
    expect(log).toContain('Reading 1 of 3');
    expect(log).toMatch(new RegExp(`^HI +${peaks.length} `, 'm'));
    expect(log).toContain('without a current GNIS file: AK, AL');
  });

  it('gives the same bytes for the same sources in another place', async () => {
    await buildPack(sourceFolder(), join(root, 'again'), quiet);
    expect(digests(join(root, 'again'))).toEqual(digests(packFolder));
  });

  it.each([
    ['extra/bad.csv', EXTRA + 'gnis:2,Bad,peak,north,0,,,HI', /bad\.csv, line 3: lat "north"/],
    ['extra/cut.csv.gz', gzipSync(EXTRA).subarray(0, 30), /cut\.csv\.gz cannot be read/],
    [
      'extra/ansi.csv',
      Buffer.from(EXTRA.replace('Old', 'Piñon'), 'latin1'),
      /ansi\.csv is not UTF-8/,
    ],
    ['gnis/page.zip', '<html>', /page\.zip cannot be read/],
    ['elevation/page.tif', '<html>', /page\.tif/],
  ])('names %s when it is malformed, and leaves the last pack', async (name, bytes, message) => {
    const before = digests(packFolder);
    await expect(buildPack(sourceFolder({ [name]: bytes }), packFolder, quiet)).rejects.toThrow(
      message,
    );
    expect(digests(packFolder)).toEqual(before);
  });
});

describe('ensurePack', () => {
  beforeEach(() => jest.spyOn(console, 'log').mockImplementation(quiet));
  afterEach(() => jest.restoreAllMocks());

  it('builds the starter pack when there are no sources', async () => {
    await ensurePack(join(root, 'fresh'), join(root, 'absent'));
    expect((await openPackFolder(join(root, 'fresh'))).info.edition).toBe('starter');
  });

  it('keeps a good pack, and rebuilds one of another format version', async () => {
    const before = digests(packFolder);
    await ensurePack(packFolder, join(root, 'absent'));
    expect(digests(packFolder)).toEqual(before);

    const manifest = readFileSync(join(packFolder, MANIFEST_FILE));
    manifest.writeUInt32LE(0, 4);
    writeFileSync(join(packFolder, MANIFEST_FILE), manifest);
    await expect(openPackFolder(packFolder)).rejects.toThrow('older format');
    await ensurePack(packFolder, sourceFolder());
    expect(digests(packFolder)).toEqual(before);
  });
});
