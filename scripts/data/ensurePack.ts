import { existsSync } from 'node:fs';

import { PackError } from '@core/pack/packError';

import { PACK_FOLDER, openPackFolder } from '../packFolder';
import { buildPack } from './buildPack';
import { SHARED_SOURCES_FOLDER } from './folders';

/** Builds a pack unless this version of the app can open the one in place. Never downloads. */
export async function ensurePack(
  packFolder: string = PACK_FOLDER,
  sourceFolder: string = SHARED_SOURCES_FOLDER,
): Promise<void> {
  try {
    await openPackFolder(packFolder);
  } catch (error) {
    if (!(error instanceof PackError)) throw error;
    await buildPack(existsSync(sourceFolder) ? sourceFolder : null, packFolder, console.log);
  }
}
