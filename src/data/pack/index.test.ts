import { runJob } from '@core/work/job';
import { packFiles } from '@test/pack';

import { downloadAsync } from '../../../node_modules/expo-asset/build/ExpoAsset';
import { bundledPackFiles } from './bundled';
import { forgetPack, loadPack } from './index';

const FILES = packFiles([{ key: 'k', file: 'one', bytes: Uint8Array.of(7) }]);
const mockNames = [...FILES.keys()];
const mockCache = new Map();

jest.mock('./bundled');
jest.unmock('expo-asset');
jest.mock('@react-native/assets-registry/registry', () => ({
  getAssetByID: (id) => ({ hash: `hash-${id}`, type: 'bin' }),
}));
jest.mock('../../../node_modules/expo-asset/build/resolveAssetSource', () => (id) => ({
  uri: mockNames[id],
}));
// A build of the app's own, as against Expo Go.
jest.mock('../../../node_modules/expo-asset/build/PlatformUtils', () => ({
  IS_ENV_WITH_LOCAL_ASSETS: false,
  getLocalAssets: () => ({}),
}));
jest.mock('../../../node_modules/expo-asset/build/ExpoAsset', () => ({ downloadAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { bytes: async () => mockCache.get(uri) };
  },
}));

function bundle(names) {
  const context = (path) => mockNames.indexOf(path.slice(2));
  context.keys = () => names.map((name) => `./${name}`);
  bundledPackFiles.mockReturnValue(context);
}

beforeEach(() => {
  forgetPack();
  downloadAsync.mockImplementation(async (name) => {
    mockCache.set(`file:///cache/${name}`, FILES.get(name));
    return `file:///cache/${name}`;
  });
});

test('a build with no pack says so, and the failure is not kept', async () => {
  bundle([]);
  await expect(loadPack()).rejects.toThrow('This build has no data pack');
  bundle([...FILES.keys()]);
  const pack = await loadPack();
  expect([...(await runJob(pack.read('k')))]).toEqual([7]);
  expect(await loadPack()).toBe(pack);
});

test('a file that the bundle lacks, or the phone cannot unpack, is named', async () => {
  bundle(['manifest.bin']);
  await expect(runJob((await loadPack()).read('k'))).rejects.toThrow('one.bin is missing');
  forgetPack();
  downloadAsync.mockRejectedValue(new Error('No space left on device'));
  await expect(loadPack()).rejects.toThrow('manifest.bin could not be loaded. (No space left');
});

test('a copy that the system has cleared from its cache is unpacked again', async () => {
  bundle(mockNames);
  await runJob((await loadPack()).read('k'));
  mockCache.clear();
  forgetPack();
  expect([...(await runJob((await loadPack()).read('k')))]).toEqual([7]);
});
