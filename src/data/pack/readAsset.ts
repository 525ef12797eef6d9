import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { PackError } from '@core/pack/packError';

/**
 * iOS reads from the app's bundle. Android unpacks into its cache, and checks that copy's hash for
 * each new `Asset`, so on phones every read is afresh.
 */
export async function readAsset(asset: Asset, name: string, _afresh: boolean): Promise<Uint8Array> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new PackError('missing', name);
  return new File(localUri).bytes();
}
