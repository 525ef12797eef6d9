import FORMAT_1 from '@test/fixtures/storage-format-1.json';

let mockLocale;
jest.mock('expo-localization', () => ({ getLocales: () => [mockLocale] }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

const CAMP = { lat: 40.4, lon: -105.5, altitudeM: 30, altitudeRef: 'agl' };
const PIKES_KEY = 'landmarks/saved/landmark/gnis:204770';
const PIKES = FORMAT_1[PIKES_KEY].data.landmark;
const THEME_KEY = 'landmarks/settings/theme';
const NEWER = '{"format":99,"data":"sepia"}';
const FIXTURE = Object.entries(FORMAT_1).map(([key, record]) => [key, JSON.stringify(record)]);

let disk;
beforeEach(() => {
  disk = {};
  mockLocale = { measurementSystem: 'metric', regionCode: 'CA' };
});

const settled = () => new Promise((resolve) => setTimeout(resolve));

/** A fresh run of the app over the same disk. Two at once are two browser tabs. */
function launch() {
  jest.resetModules();
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  storage.__INTERNAL_MOCK_STORAGE__ = disk;
  const app = {
    storage,
    ...jest.requireActual('./saved'),
    ...jest.requireActual('./settings'),
    ...jest.requireActual('./viewpoint'),
    ...jest.requireActual('./toast'),
    restore: () => Promise.all([app.restoreSettings(), app.restoreViewpoint(), app.restoreSaved()]),
    entries: () => app.useSaved.getState().entries,
    names: () => app.entries().map((entry) => entry.name),
    toast: () => app.useToast.getState().text,
  };
  return app;
}

async function start() {
  await settled();
  const app = launch();
  await app.restore();
  return app;
}

describe('a start', () => {
  it('opens format 1 in full, and writes nothing', async () => {
    disk = Object.fromEntries(FIXTURE);
    const app = await start();
    expect(app.useSettings.getState()).toMatchObject({
      units: 'imperial',
      radiusKm: 50,
      radarOrientation: 'heading',
      maxLabels: 80,
      theme: 'dark',
      kinds: ['peak', 'lake'],
      cameraFovDeg: 68.5,
    });
    expect(app.useViewpoint.getState()).toMatchObject({
      wantsGps: false,
      active: { mode: 'manual', lat: 47.6062, lon: -122.3321, altitudeM: 10668 },
    });
    expect(app.entries()).toMatchObject([
      { name: 'Pikes Peak', note: 'Cog railway from Manitou 🚞', landmark: { kind: 'peak' } },
      { name: 'Ridge camp', lat: 40.4028, lon: -105.5105, altitudeM: 30, source: 'manual' },
    ]);
    expect(app.toast()).toBeNull();
    expect(app.storage.setItem).not.toHaveBeenCalled();
  });

  it.each([
    [{ measurementSystem: 'us', regionCode: 'US' }, 'imperial'],
    [{ measurementSystem: 'metric', regionCode: 'US' }, 'metric'],
    [{ measurementSystem: null, regionCode: 'US' }, 'imperial'],
    [{ measurementSystem: null, regionCode: 'DE' }, 'metric'],
  ])('takes units from the locale %j', async (locale, units) => {
    mockLocale = locale;
    expect((await start()).useSettings.getState().units).toBe(units);
  });

  it('brings back settings, the manual viewpoint and entries', async () => {
    const first = await start();
    first.changeSettings({ theme: 'dark' });
    first.toggleKind('airport');
    first.setManualViewpoint(CAMP);
    const saved = await first.saveViewpoint('Camp', CAMP, 'search');

    const second = await start();
    expect(second.useSettings.getState()).toEqual(first.useSettings.getState());
    expect(second.useViewpoint.getState().active).toEqual({ mode: 'manual', ...CAMP });
    expect(second.entries()).toEqual([saved]);
  });

  it('writes nothing before the first read ends, and keeps what changed meanwhile', async () => {
    disk = Object.fromEntries(FIXTURE);
    const app = launch();
    let endRead;
    const keys = new Promise((resolve) => (endRead = () => resolve(Object.keys(disk))));
    app.storage.getAllKeys.mockReturnValue(keys);
    const restoring = app.restore();
    app.changeSettings({ theme: 'light' });
    app.setManualViewpoint(CAMP);
    const saving = app.saveViewpoint('Ridge camp', CAMP, 'manual');
    await settled();
    expect(app.storage.setItem).not.toHaveBeenCalled();

    endRead();
    await Promise.all([restoring, saving]);
    for (const run of [app, await start()]) {
      expect(run.useSettings.getState()).toMatchObject({ theme: 'light', radiusKm: 50 });
      expect(run.useViewpoint.getState().active).toMatchObject(CAMP);
      expect(run.names().sort()).toEqual(['Pikes Peak', 'Ridge camp', 'Ridge camp (2)']);
    }
  });
});

describe('entries', () => {
  it('get distinct names, when saved at once and when renamed', async () => {
    const app = await start();
    const [camp] = await Promise.all(
      ['Camp', ' Camp ', 'Lake'].map((name) => app.saveViewpoint(name, CAMP, 'manual')),
    );
    const lake = app.entries().find((entry) => entry.name === 'Lake');
    expect((await app.reviseEntry(lake, { name: 'Camp' })).name).toBe('Camp (3)');
    expect((await app.reviseEntry(camp, { name: 'Camp' })).name).toBe('Camp');
    expect((await start()).names().sort()).toEqual(['Camp', 'Camp (2)', 'Camp (3)']);
  });

  it('record when a viewpoint was edited', async () => {
    disk = Object.fromEntries(FIXTURE);
    const app = await start();
    const camp = app.entries()[1];
    const edited = await app.reviseEntry(camp, { altitudeM: 99 });
    expect(edited).toEqual({ ...camp, altitudeM: 99, updatedAt: expect.any(String) });
    expect(edited.updatedAt).not.toBe(camp.updatedAt);
  });

  it('hold a landmark once, and keep its note when it is saved again', async () => {
    const app = await start();
    await Promise.all([app.saveLandmark(PIKES), app.saveLandmark(PIKES)]);
    await app.reviseEntry(app.entries()[0], { note: 'Windy' });
    expect(await app.saveLandmark(PIKES)).toBe(true);
    expect((await start()).entries()).toMatchObject([{ landmarkId: PIKES.id, note: 'Windy' }]);
  });

  it('are gone for good once deleted', async () => {
    disk = Object.fromEntries(FIXTURE);
    const app = await start();
    await app.deleteEntry(app.entries()[0]);
    expect((await start()).names()).toEqual(['Ridge camp']);
  });

  it('are not erased by a second tab that has not seen them', async () => {
    const [one, two] = [await start(), await start()];
    await one.saveViewpoint('One', CAMP, 'manual');
    await two.saveViewpoint('Two', CAMP, 'manual');
    one.changeSettings({ theme: 'dark' });
    two.changeSettings({ radiusKm: 25 });
    const third = await start();
    expect(third.names().sort()).toEqual(['One', 'Two']);
    expect(third.useSettings.getState()).toMatchObject({ theme: 'dark', radiusKm: 25 });
  });
});

describe('faults', () => {
  it('a bad record is counted and kept, and takes no other with it', async () => {
    const bad = {
      'landmarks/saved/viewpoint/cut': '{"format":1,"data":{"na',
      'landmarks/saved/viewpoint/odd': '{"format":1,"data":{"lat":"north"}}',
      'landmarks/saved/viewpoint/next': NEWER,
    };
    disk = { ...Object.fromEntries(FIXTURE), ...bad };
    const app = await start();
    await app.saveViewpoint('New', CAMP, 'manual');
    expect(app.names().sort()).toEqual(['New', 'Pikes Peak', 'Ridge camp']);
    expect(app.useSaved.getState().unread).toEqual({ damaged: 2, newer: 1 });
    expect(disk).toMatchObject(bad);
  });

  it('a damaged setting is reported, and copied aside before its key is used again', async () => {
    disk = { ...Object.fromEntries(FIXTURE), [THEME_KEY]: '{"form' };
    const app = await start();
    expect(app.toast()).toMatch(/setting is damaged/);
    expect(app.useSettings.getState()).toMatchObject({ theme: 'system', radiusKm: 50 });
    app.changeSettings({ theme: 'light' });
    expect((await start()).useSettings.getState().theme).toBe('light');
    expect(Object.values(disk)).toContain('{"form');
  });

  it('a damaged record stays in place if the copy cannot be made', async () => {
    disk = { [PIKES_KEY]: '{"form' };
    const app = await start();
    app.storage.setItem.mockRejectedValueOnce(new Error('disk full'));
    expect(await app.saveLandmark(PIKES)).toBe(false);
    expect(disk).toEqual({ [PIKES_KEY]: '{"form' });
  });

  it("a newer version's data is reported and never overwritten", async () => {
    const newer = {
      [THEME_KEY]: NEWER,
      [PIKES_KEY]: NEWER,
      'landmarks/active/viewpoint': NEWER,
      'landmarks/settings/unknownToUs': NEWER,
    };
    disk = { ...newer };
    const app = await start();
    expect(app.toast()).toMatch(/newer version/);
    expect(await app.saveLandmark(PIKES)).toBe(false);
    app.changeSettings({ theme: 'dark' });
    app.setManualViewpoint(CAMP);
    await settled();
    expect(app.toast()).toMatch(/only until the app closes. A newer version/);
    expect(app.useSettings.getState().theme).toBe('dark');
    expect(disk).toEqual(newer);
  });

  it('a failed write is shown, not listed, and does not block the next', async () => {
    const app = await start();
    app.storage.setItem.mockRejectedValueOnce(new Error('disk full'));
    expect(await app.saveLandmark(PIKES)).toBe(false);
    expect(app.toast()).toBe('Not saved. The device’s storage is full or unavailable.');
    expect(app.entries()).toEqual([]);
    expect(await app.saveLandmark(PIKES)).toBe(true);

    app.storage.removeItem.mockRejectedValueOnce(new Error('locked'));
    await app.deleteEntry(app.entries()[0]);
    expect(app.toast()).toMatch(/^Not deleted/);
    expect(app.names()).toEqual(['Pikes Peak']);
  });

  it('after a failed read nothing is saved blind, and a retry finds everything', async () => {
    disk = Object.fromEntries(FIXTURE);
    const app = launch();
    const { multiGet } = app.storage;
    app.storage.multiGet = () => Promise.reject(new Error('locked'));
    await app.restore();
    expect(app.toast()).toMatch(/could not be read/);
    expect(app.useSaved.getState().status).toBe('failed');
    expect(await app.saveLandmark(PIKES)).toBe(false);
    expect(disk).toEqual(Object.fromEntries(FIXTURE));

    app.storage.multiGet = multiGet;
    await app.restoreSaved();
    expect(app.names()).toEqual(['Pikes Peak', 'Ridge camp']);
  });
});
