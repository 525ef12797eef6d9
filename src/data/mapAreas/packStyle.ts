import { OfflineManager } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

/**
 * A pack needs its style at an http(s) URL, and the app has no server. MapLibre looks in its own
 * database before it asks the network, so the style is side-loaded there. Resolves to its URL.
 */
export async function sideLoadPackStyle(): Promise<string> {
  const asset = await Asset.fromModule(
    require('../../../assets/map/pack-style.db'),
  ).downloadAsync();
  // iOS throws on a file that it cannot write to, such as one in the app's bundle.
  const copy = new File(Paths.cache, 'pack-style.db');
  copy.write(await new File(asset.localUri ?? asset.uri).bytes());
  await OfflineManager.mergeOfflineRegions(decodeURIComponent(copy.uri.replace('file://', '')));
  return 'https://map-areas.invalid/style.json';
}
