import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { PackError } from '@core/pack/packError';

export async function readAsset(asset: Asset, name: string, afresh: boolean): Promise<Uint8Array> {
  // Android unpacks an asset into the cache, which the system may have emptied since.
  if (afresh || (asset.localUri && !new File(asset.localUri).exists)) asset.downloaded = false;
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new PackError('missing', name);
  return new File(localUri).bytes();
}
