import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { SHORT_LIST_FILE, STARTER_TERRAIN_FOLDER } from '../folders';
import type { PlaceSources } from '../merge';
import { type Log, type Place, SourceError } from '../place';
import { readAirports } from './airports';
import { readGnis } from './gnis';
import { readPlaceTable } from './placeTable';
import { type SourceText, isTableFile, readSourceTexts } from './sourceText';
import { readTowns } from './towns';

/** GNIS dropped its heights and retired classes after this edition. */
const LAST_ARCHIVE_YEAR = 2021;

/** Sorted, so that the pack doesn't depend on the file system. Editors' lock files are left out. */
function filesIn(folder: string, wanted: (name: string) => boolean): string[] {
  if (!existsSync(folder)) return [];
  const names = readdirSync(folder).filter((name) => !/^[.~]/.test(name) && wanted(name));
  return names.sort().map((name) => join(folder, name));
}

function yearOf({ label }: SourceText): number | undefined {
  const year = /(?<!\d)(20\d\d)(\d{4})?(?!\d)/.exec(basename(label))?.[1];
  return year ? Number(year) : undefined;
}

/** The GeoTIFFs of a source folder, or with `null` the starter's. */
export function terrainFiles(folder: string | null): string[] {
  const terrainFolder = folder === null ? STARTER_TERRAIN_FOLDER : join(folder, 'elevation');
  const files = filesIn(terrainFolder, (name) => /\.tiff?$/i.test(name));
  if (files.length === 0) throw new SourceError(`${terrainFolder} holds no .tif files.`);
  return files;
}

function readFederal(
  folder: string,
  log: Log,
): Pick<PlaceSources, 'current' | 'covered' | 'older'> {
  const gnisFiles = filesIn(join(folder, 'gnis'), isTableFile);
  if (gnisFiles.length === 0) throw new SourceError(`${join(folder, 'gnis')} holds no GNIS files.`);
  const files = [...gnisFiles, ...filesIn(join(folder, 'extra'), isTableFile)];
  const current: PlaceSources['current'][] = [];
  const covered = new Set<string>();
  const older: { year: number; places: Place[] }[] = [];
  for (const [index, file] of files.entries()) {
    log(`Reading ${index + 1} of ${files.length}: ${basename(file)}`);
    for (const source of readSourceTexts(file)) {
      const gnis = index < gnisFiles.length ? readGnis(source) : null;
      if (gnis?.leftOut) log(`  Rows with no position or no US state, left out: ${gnis.leftOut}`);
      if (!gnis) older.push({ year: yearOf(source) ?? 0, places: readPlaceTable(source) });
      else if (gnis.edition === 'archive') {
        older.push({ year: yearOf(source) ?? LAST_ARCHIVE_YEAR, places: gnis.places });
      } else {
        current.push(gnis.features);
        gnis.states.forEach((state) => covered.add(state));
      }
    }
  }
  older.sort((a, b) => b.year - a.year);
  return { current: current.flat(), covered, older: older.flatMap(({ places }) => places) };
}

/** Every account of every place. With `null`, only what comes with the project and its packages. */
export function readPlaceSources(folder: string | null, log: Log): PlaceSources {
  const shortList = readSourceTexts(SHORT_LIST_FILE).flatMap(readPlaceTable);
  const federal =
    folder === null
      ? { current: [], covered: new Set<string>(), older: [] }
      : readFederal(folder, log);
  log('Reading towns and airports');
  return { ...federal, shortList, towns: readTowns(), airports: readAirports() };
}
