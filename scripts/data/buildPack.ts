import type { Landmark } from '@core/models/landmark';
import { STATE_NAMES } from '@core/models/states';
import { landmarkEntries } from '@core/pack/landmarkCells';
import { writePack } from '@core/pack/writer';
import { nameIndexEntries } from '@core/search/writer';

import { savePackFolder } from '../packFolder';
import { nationCoverage } from './coverage';
import { toLandmark } from './landmarks';
import { mergePlaces } from './merge';
import type { Log } from './place';
import { prominences } from './prominence';
import { countByKind, countsTable } from './report';
import { readPlaceSources, terrainFiles } from './sources';
import { terrainEntries } from './terrain';

/** Builds the full pack from a source folder, or with `null` the starter pack. */
export async function buildPack(
  from: string | null,
  outFolder: string,
  log: Log,
): Promise<Landmark[]> {
  const edition = from === null ? 'starter' : 'full';
  log(`Building the ${edition} pack${from === null ? '' : ` from ${from}`}`);
  const tiffPaths = terrainFiles(from);
  const sources = readPlaceSources(from, log);

  log('Merging places');
  const places = mergePlaces(sources);
  // Terrain needs the summits' heights, and a summit's prominence needs the terrain.
  const unranked = places.map((place) => toLandmark(place, 0));
  const terrain = await terrainEntries(tiffPaths, unranked, log);
  log('Ranking places');
  const scores = prominences(places, terrain.heightAtM);
  const landmarks = places.map((place, index) => toLandmark(place, scores[index]!));

  log('Compressing');
  const statesLackingCurrent = Object.keys(STATE_NAMES)
    .filter((state) => !sources.covered.has(state))
    .sort();
  const entries = [
    ...landmarkEntries(landmarks),
    ...nameIndexEntries(landmarks),
    ...terrain.entries,
    nationCoverage(),
  ];
  const counts = countByKind(landmarks);
  const files = writePack(entries, { edition, counts, statesLackingCurrent });
  await savePackFolder(files, outFolder);

  countsTable(landmarks).forEach((line) => log(line));
  log(
    from === null
      ? 'The starter pack has few peaks and lakes. `npm run data` builds them all.'
      : `States without a current GNIS file: ${statesLackingCurrent.join(', ') || 'none'}`,
  );
  const megabytes = [...files.values()].reduce((sum, file) => sum + file.length, 0) / 1e6;
  log(`Wrote the ${edition} pack to ${outFolder}: ${files.size} files, ${megabytes.toFixed(1)} MB`);
  return landmarks;
}
