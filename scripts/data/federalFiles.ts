import { basename, join } from 'node:path';

import { download } from './download';
import type { Log } from './place';

const GNIS = 'https://prd-tnm.s3.amazonaws.com/StagedProducts/GeographicNames';
const GMTED =
  'https://edcintl.cr.usgs.gov/downloads/sciweb1/shared/topo/downloads/GMTED/Global_tiles_GMTED/150darcsec/mea';

/** Tiles 30° wide and 20° high, named by their south-west corner. */
const GMTED_TILES = [
  ['30N150W', '30N120W', '30N090W', '10N120W', '10N090W'], // the lower 48 and the Caribbean
  ['50N180W', '50N150W', '70N180W', '70N150W', '50N150E'], // Alaska
  ['10N180W', '10N120E', '30S180W'], // Hawaii, the Marianas, Samoa
].flat();

/** Each file's address, and its place in a source folder. */
export const FEDERAL_FILES = [
  { folder: 'gnis', url: `${GNIS}/DomesticNames/DomesticNames_National_Text.zip` },
  { folder: 'gnis', url: `${GNIS}/Archive/MainDomestic/NationalFile.zip` },
  ...GMTED_TILES.map((tile) => ({
    folder: 'elevation',
    url: `${GMTED}/${tile.slice(6)}${tile.slice(3, 6)}/${tile}_20101117_gmted_mea150.tif`,
  })),
];

/** Fills a source folder. Files that are already there are kept. */
export async function downloadFederalFiles(
  sourceFolder: string,
  log: Log,
  files: typeof FEDERAL_FILES = FEDERAL_FILES,
): Promise<void> {
  for (const [index, { folder, url }] of files.entries()) {
    log(`Fetching ${index + 1} of ${files.length}: ${basename(url)}`);
    await download(url, join(sourceFolder, folder, basename(url)), log);
  }
}
