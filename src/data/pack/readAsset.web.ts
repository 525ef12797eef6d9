import type { Asset } from 'expo-asset';

import { PackError } from '@core/pack/packError';

export async function readAsset(asset: Asset, name: string, afresh: boolean): Promise<Uint8Array> {
  const response = await fetch(asset.uri, { cache: afresh ? 'reload' : 'default' });
  if (response.status === 404) throw new PackError('missing', name);
  if (!response.ok) throw new PackError('unreadable', name, `HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
