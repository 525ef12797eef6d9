import { mergePlaces } from './merge';

const KM = 1 / 111.2;

function place(id, name, northKm = 0, fields = {}) {
  const usual = { kind: 'peak', elevationM: null, heightM: null, state: 'CO', standing: {} };
  return { id, name, lat: 39 + northKm * KM, lon: -105, ...usual, ...fields };
}

function merge(sources) {
  const none = { current: [], older: [], shortList: [], towns: [], airports: [] };
  return mergePlaces({ ...none, covered: new Set(['CO']), ...sources });
}

const names = (places) => places.map(({ id, name }) => `${id} ${name}`);

describe('mergePlaces', () => {
  it('takes the current name and position, and the newest height', () => {
    const current = [place('gnis:1', 'Mount Blue Sky'), place('gnis:2', 'Mount Evans', 60)];
    const older = [
      place('gnis:1', 'Mount Evans', 0.2),
      place('gnis:1', 'Mount Evans', 0.2, { elevationM: 4348 }),
      place('gnis:1', 'Mount Evans', 0.2, { elevationM: 4300 }),
    ];
    expect(merge({ current, older })).toEqual([{ ...current[0], elevationM: 4348 }, current[1]]);
  });

  it('knows a renamed summit by its spot when the archive has no id for it', () => {
    const older = [place('gnis2021:a', 'Old Name', 0.03, { elevationM: 2000, state: 'AZ' })];
    expect(merge({ current: [place('gnis:1', 'New Name')], older })).toMatchObject([
      { id: 'gnis:1', name: 'New Name', elevationM: 2000 },
    ]);
  });

  it('keeps one of a feature that is repeated, and both of two namesakes', () => {
    const current = [0, 0, 0.2, 1.5].map((km, index) =>
      place(`gnis:${index || 1}`, 'Bald Hill', km),
    );
    expect(names(merge({ current }))).toEqual(['gnis:1 Bald Hill', 'gnis:3 Bald Hill']);
  });

  it('drops what is historical or withdrawn, but not what has no current file or class', () => {
    const current = [
      place('gnis:1', 'Mined Hill (historical)'),
      place('gnis:5', 'Rock', 5, { kind: null }),
    ];
    const older = [
      place('gnis:1', 'Mined Hill'),
      place('gnis:2', 'Withdrawn Hill', 2),
      place('gnis:3', 'Arizona Hill', 3, { state: 'AZ' }),
      place('gnis:4', 'City Park', 4, { kind: 'park' }),
      place('gnis:5', 'Old Rock', 5),
    ];
    expect(names(merge({ current, older }))).toEqual([
      'gnis:3 Arizona Hill',
      'gnis:4 City Park',
      'gnis:5 Rock',
    ]);
  });

  it('brings back no slur from an archive', () => {
    const older = [
      place('gnis:1', 'Squaw Peak', 0, { state: 'AZ' }),
      place('gnis:2', 'Squaw Creek Park', 1, { kind: 'park' }),
      place('gnis:3', 'Cerro Negro', 2, { state: 'AZ' }),
    ];
    expect(names(merge({ older }))).toEqual(['gnis:3 Cerro Negro']);
  });

  it('joins sources by kind and name close by, under the GNIS id', () => {
    const park = { kind: 'park' };
    const shortList = [
      place('list:a', 'St. Elias National Park', 0, { ...park, standing: { fame: 2 } }),
    ];
    const older = [
      place('nps:a', 'Saint Elias National Park & Preserve', 40, park),
      place('gnis:1', 'Saint Elias National Park', 20, park),
      place('gnis:2', 'Saint Elias National Park', 900, park),
    ];
    expect(merge({ shortList, older })).toMatchObject([
      { id: 'gnis:1', lat: 39, standing: { fame: 2 } },
      { id: 'gnis:2' },
    ]);
  });

  it("uses the short list's height only where the federal one is absent or misses the summit", () => {
    const ids = ['gnis:1', 'gnis:2', 'gnis:3'];
    const peaks = (heightsM) =>
      ids.map((id, at) => place(id, `Peak ${at}`, at * 10, { elevationM: heightsM[at] ?? null }));
    const merged = merge({
      current: peaks([]),
      older: peaks([null, 990, 800]),
      shortList: peaks([1000, 1000, 1000]),
    });
    expect(merged.map(({ elevationM }) => elevationM)).toEqual([1000, 990, 1000]);
  });

  it('gives towns their populations, and adds those that GNIS lacks', () => {
    const city = (state, population?, aliases?) => ({
      kind: 'city',
      state,
      aliases,
      standing: population ? { population } : {},
    });
    const current = [
      place('gnis:1', 'New York', 0, city('NY')),
      place('gnis:2', 'Bristol', 90, city('VA')),
    ];
    const towns = [
      place('geonames:1', 'New York City', 1, city('NY', 8e6, ['New York'])),
      place('geonames:2', 'Bristol', 91, city('TN', 27e3)),
    ];
    expect(merge({ current, towns }).map((one) => [one.id, one.standing.population])).toEqual([
      ['geonames:2', 27e3],
      ['gnis:1', 8e6],
      ['gnis:2', undefined],
    ]);
  });

  it('keeps the structures that are landmarks', () => {
    const structure = (id, name, km, heightM = null) =>
      place(id, name, km, { kind: 'structure', heightM });
    const older = [
      structure('nid:1', 'Boysen Dam', 0, 67),
      structure('nid:2', 'Monclo Slurry Impoundment Dam', 10, 193),
      structure('gnis:1', 'Boysen Dam', 0.5),
      structure('gnis:2', 'Wyoming State Capitol', 20),
      structure('gnis:3', 'Farm Pond Dam', 30),
      structure('gnis:4', 'KVWO Radio Tower (Cheyenne)', 40),
      structure('gnis:5', 'Natural Bridge Volunteer Fire Department', 50),
    ];
    expect(names(merge({ older }))).toEqual(['gnis:1 Boysen Dam', 'gnis:2 Wyoming State Capitol']);
  });
});
