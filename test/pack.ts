import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';
import { landmarkEntries } from '@core/pack/landmarkCells';
import { PackError } from '@core/pack/packError';
import { openPack, type Pack } from '@core/pack/reader';
import { writePack, type PackAbout, type PackEntry } from '@core/pack/writer';

/** A landmark with every field filled in; give only what the test is about. */
export function testLandmark(fields: Partial<Landmark> = {}): Landmark {
  const { name = 'Test Peak', lat = 0, lon = 0, id = `test:${name} ${lat} ${lon}` } = fields;
  const sourceId = id.slice(id.indexOf(':') + 1);
  const usual = { kind: 'peak', elevationM: null, heightM: null, state: 'CO' } as const;
  return { id, name, lat, lon, sourceId, prominence: 100, ...usual, ...fields };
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
  entries?: PackEntry[];
}

/** An in-memory pack of landmarks, and any further entries. */
export function testPack({ landmarks = [], entries = [] }: Contents): Promise<Pack> {
  return openPackFiles(packFiles([...landmarkEntries(landmarks), ...entries], landmarks));
}
