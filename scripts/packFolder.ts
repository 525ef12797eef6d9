import { existsSync } from 'node:fs';
import { mkdir, readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { MANIFEST_FILE } from '@core/pack/format';
import { PackError } from '@core/pack/packError';
import { openPack, type Pack } from '@core/pack/reader';

export const PACK_FOLDER = resolve(__dirname, '../assets/pack');

export function openPackFolder(folder: string = PACK_FOLDER): Promise<Pack> {
  return openPack(async (name) => {
    const path = join(folder, name);
    if (!existsSync(path)) throw new PackError(existsSync(folder) ? 'missing' : 'unbuilt', name);
    return readFile(path);
  });
}

/** A file that shows the folder to be something other than a pack, whole or broken. */
function strangerAmong(names: string[], folder: string): string | undefined {
  const isPack = folder === PACK_FOLDER || names.includes(MANIFEST_FILE);
  return names.find((name) => name !== '.DS_Store' && !(isPack && name.endsWith('.bin')));
}

/** Writes beside the folder and then swaps, so a failed build leaves the last pack in place. */
export async function savePackFolder(
  files: ReadonlyMap<string, Uint8Array>,
  folder: string = PACK_FOLDER,
): Promise<void> {
  const target = resolve(folder);
  const stranger = strangerAmong(existsSync(target) ? await readdir(target) : [], target);
  if (stranger) throw new Error(`${target} holds ${stranger}, so it cannot be replaced by a pack.`);

  const fresh = `${target}.new-${process.pid}`;
  const retired = `${target}.old-${process.pid}`;
  try {
    await mkdir(fresh, { recursive: true });
    for (const [name, bytes] of files) await writeFile(join(fresh, name), bytes);
    if (existsSync(target)) await rename(target, retired);
    await rename(fresh, target);
    await rm(retired, { recursive: true, force: true });
  } finally {
    await rm(fresh, { recursive: true, force: true });
  }
}
