import { travel } from '@core/geo/sphere';
import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';
import { coverageEntry } from '@core/pack/coverage';
import { landmarkEntries } from '@core/pack/landmarkCells';
import { PackError } from '@core/pack/packError';
import { openPack, type Pack } from '@core/pack/reader';
import { writePack, type PackAbout, type PackEntry } from '@core/pack/writer';

import { testCell } from './terrain';

/** A landmark with every field filled in; give only what the test is about. */
export function testLandmark(fields: Partial<Landmark> = {}): Landmark {
  const { name = 'Test Peak', lat = 0, lon = 0, id = `test:${name} ${lat} ${lon}` } = fields;
  const sourceId = id.slice(id.indexOf(':') + 1);
  const usual = { kind: 'peak', elevationM: null, heightM: null, state: 'CO' } as const;
  return { id, name, lat, lon, sourceId, prominence: 100, ...usual, ...fields };
}

/** Landmarks of all kinds and prominences over a disc; the same ones on every call. */
export function scatterLandmarks(count: number, centre: LatLon, radiusM: number): Landmark[] {
  let seed = count;
  const random = () => (seed = (seed * 48_271) % 0x7fff_ffff) / 0x7fff_ffff;
  return Array.from({ length: count }, (_, at) => {
    const { lat, lon } = travel(centre, random() * 360, Math.sqrt(random()) * radiusM);
    return testLandmark({
      name: `Place ${at}`,
      kind: LANDMARK_KINDS[at % LANDMARK_KINDS.length],
      lat: Number(lat.toFixed(6)),
      lon: Number(lon.toFixed(6)),
      prominence: Math.floor(random() ** 3 * 256),
    });
  });
}

export function packFiles(entries: PackEntry[], landmarks: Landmark[] = []) {
  const counts = Object.fromEntries(
    LANDMARK_KINDS.map((kind) => [kind, landmarks.filter((one) => one.kind === kind).length]),
  ) as PackAbout['counts'];
  return writePack(entries, { edition: 'starter', counts, statesLackingCurrent: [] });
}

export function openPackFiles(files: Map<string, Uint8Array>): Promise<Pack> {
  return openPack(async (name) => {
    const bytes = files.get(name);
    if (!bytes) throw new PackError('missing', name);
    return bytes;
  });
}

/** An in-memory pack of exactly these entries. */
export function packOf(entries: PackEntry[]): Promise<Pack> {
  return openPackFiles(packFiles(entries));
}

interface Contents {
  landmarks?: Landmark[];
  /** The ground. Without it, all is at sea level. */
  heightAtM?: (lat: number, lon: number) => number;
  /** Whole degrees to sample it over: west, south, east, north. Around Denver unless given. */
  box?: [number, number, number, number];
  postsPerDeg?: number;
  entries?: PackEntry[];
}

function terrainOf({ heightAtM, box = [-107, 38, -103, 41], postsPerDeg = 60 }: Contents) {
  const entries: PackEntry[] = [];
  for (let south = box[1]; heightAtM && south < box[3]; south++) {
    for (let west = box[0]; west < box[2]; west++) {
      entries.push(...testCell(south, west, postsPerDeg, heightAtM));
    }
  }
  return entries;
}

/** A box around the lower 48 states. */
const COVERED = [
  [25, -125],
  [49, -125],
  [49, -67],
  [25, -67],
  [25, -125],
].map(([lat, lon]) => ({ lat, lon, reachM: 0 }));

export function testPackFiles(contents: Contents): Map<string, Uint8Array> {
  const { landmarks = [], entries = [] } = contents;
  const own = [...landmarkEntries(landmarks), ...terrainOf(contents), coverageEntry([COVERED])];
  return packFiles([...own, ...entries], landmarks);
}

/** An in-memory pack of landmarks, terrain and any further entries. */
export function testPack(contents: Contents): Promise<Pack> {
  return openPackFiles(testPackFiles(contents));
}
