import { readFileSync } from 'node:fs';

import { greatCircleM } from '@core/geo/sphere';
import { describeShared, sharedPath } from '@test/shared';

import { SHORT_LIST_FILE } from './folders';
import { nameKey } from './names';
import { nearestAmong } from './nearest';
import { readPlaceSources } from './sources';
import { readAirports } from './sources/airports';
import { readPlaceTable } from './sources/placeTable';
import { readTowns } from './sources/towns';

const list = readPlaceTable({ label: 'short list', text: readFileSync(SHORT_LIST_FILE, 'utf8') });

describe('the short list', () => {
  it('has about 300 places, each once and with its fame', () => {
    expect(list.length).toBeGreaterThan(280);
    expect(new Set(list.map(({ id }) => id)).size).toBe(list.length);
    expect(list.filter(({ standing }) => !standing.fame)).toEqual([]);
    expect(list.filter(({ kind, elevationM }) => kind === 'peak' && !elevationM)).toEqual([]);
  });

  it('puts each place without a federal record near a town or airport of its state', () => {
    const nearest = nearestAmong([...readTowns(), ...readAirports()]);
    const strays = list.filter(
      (entry) =>
        entry.id.startsWith('list:') &&
        !nearest(entry, 40_000, ({ state }) => state === entry.state),
    );
    expect(strays).toEqual([]);
  });
});

describeShared('the short list against the federal files', () => {
  /** A long lake or a park has no one right point. */
  const WITHIN_M = { peak: 700, structure: 700, lake: 60_000, park: 60_000 };
  /** The archive is older than the first name, and lists the second mountain by its top. */
  const ARCHIVED_AS = { Kuwohi: 'Clingmans Dome', 'Mount Le Conte': 'High Top' };
  let federal;

  beforeAll(() => {
    const { current, older } = readPlaceSources(sharedPath('data'), () => {});
    federal = [...current, ...older];
  });

  it('agrees on the name, position and height behind every federal id', () => {
    const ids = new Set(list.map(({ id }) => id));
    const named = federal.filter(({ id }) => ids.has(id));
    const faults = [];
    for (const entry of list.filter(({ id }) => !id.startsWith('list:'))) {
      const records = named.filter(({ id }) => id === entry.id);
      const [record] = records;
      const heightM = records.find(({ elevationM }) => elevationM !== null)?.elevationM;
      // GNIS reads sharp summits low, but is never much too high.
      const excessM = heightM && entry.elevationM ? entry.elevationM - heightM : 0;
      const agrees =
        record &&
        nameKey(record.name) === nameKey(ARCHIVED_AS[entry.name] ?? entry.name) &&
        greatCircleM(record, entry) < WITHIN_M[entry.kind] &&
        excessM > -70 &&
        excessM < 250;
      if (!agrees) faults.push({ entry, records });
    }
    expect(faults).toEqual([]);
  });

  it('uses the federal id wherever there is one', () => {
    const unlinked = list.filter(({ id }) => id.startsWith('list:'));
    const nearest = nearestAmong(unlinked);
    const keys = new Set(unlinked.map(({ name }) => name));
    const missed = federal.filter(
      (record) =>
        keys.has(record.name) &&
        nearest(record, 3_000, ({ name, kind }) => name === record.name && kind === record.kind),
    );
    expect(missed).toEqual([]);
  });
});
