import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

import plist from '@expo/plist';

import { writePack } from '@core/pack/writer';

import { savePackFolder } from '../packFolder';

const ROOT = resolve(__dirname, '../..');
const MANIFEST = 'src/main/AndroidManifest.xml';
let project;

function node(...args) {
  const env = { ...process.env, NODE_ENV: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  const preload = ['--require', join(ROOT, 'scripts/web/noLanProbe.cjs')];
  execFileSync(process.execPath, [...preload, ...args], { cwd: project, env, stdio: 'pipe' });
}

const expo = (...args) => node(require.resolve('expo/bin/cli'), ...args);

function permissionsIn(path) {
  const tags = readFileSync(path, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

const readPlist = (name) =>
  plist.parse(readFileSync(join(project, 'ios/LandmarkIdentifier', name), 'utf8'));

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'prebuild-'));
  const filter = (path) =>
    !/^(assets.pack|node_modules|dist|android|ios|coverage|test-results|\.)/.test(
      relative(ROOT, path),
    );
  cpSync(ROOT, project, { recursive: true, filter });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo('prebuild', '--no-install');
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('Android asks only for what the app uses, with its libraries merged in', () => {
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  const libraries = Object.keys(packages)
    .filter((folder) => folder.startsWith('node_modules/'))
    .map((folder) => join(ROOT, folder, 'android', MANIFEST))
    .filter(existsSync);
  const asked = [join(project, 'android/app', MANIFEST), ...libraries].flatMap(permissionsIn);
  const removed = asked.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const kept = asked.map(({ name }) => name).filter((name) => !removed.includes(name));

  expect([...new Set(kept)].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
  ]);
});

test('Android keeps saved places out of cloud backups', () => {
  const manifest = readFileSync(join(project, 'android/app', MANIFEST), 'utf8');
  expect(manifest).toContain('android:allowBackup="false"');
});

test('iOS asks only for the camera, motion and location while in use', () => {
  const info = readPlist('Info.plist');
  expect(
    Object.keys(info)
      .filter((key) => key.includes('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(Object.keys(readPlist('LandmarkIdentifier.entitlements'))).toEqual([]);
});

describe('a release build', () => {
  const bundlePack = (edition) =>
    savePackFolder(
      writePack([], { edition, counts: {}, statesLackingCurrent: [] }),
      join(project, 'assets/pack'),
    );
  // What `expo export:embed` does before it bundles.
  const readConfig = (mode) =>
    node(
      '-e',
      `process.env.NODE_ENV = '${mode}'; require('expo/config').getConfig(process.cwd())`,
      'export:embed',
    );

  test('refuses the starter pack, which a debug build takes', async () => {
    await bundlePack('starter');
    expect(() =>
      expo('export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', 'out.js'),
    ).toThrow('A release cannot ship the starter pack. Run "npm run data" first.');
    expect(() => readConfig('production')).toThrow('starter pack');
    expect(() => readConfig('development')).not.toThrow();
  });

  test('takes the full pack', async () => {
    await bundlePack('full');
    expect(() => readConfig('production')).not.toThrow();
  });
});
