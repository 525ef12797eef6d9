import { Asset } from 'expo-asset';

import { PackError } from '@core/pack/packError';
import { openPack, type Pack } from '@core/pack/reader';

import { bundledPackFiles } from './bundled';
import { readAsset } from './readAsset';

let opening: Promise<Pack> | undefined;
/** After a fault, copies that the browser or the phone kept are in doubt. */
let distrustsCopies = false;

async function readBundledFile(name: string): Promise<Uint8Array> {
  const files = bundledPackFiles();
  const path = `./${name}`;
  if (!files.keys().includes(path)) {
    throw new PackError(files.keys().length > 0 ? 'missing' : 'unbuilt', name);
  }
  return readAsset(Asset.fromModule(files<number | string>(path)), name, distrustsCopies);
}

/** The bundled pack, opened once. After a failure the next call tries again. */
export function loadPack(): Promise<Pack> {
  opening ??= openPack(readBundledFile).catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/** Makes the next `loadPack` read every file afresh from the bundle or the server. */
export function forgetPack(): void {
  opening = undefined;
  distrustsCopies = true;
}
