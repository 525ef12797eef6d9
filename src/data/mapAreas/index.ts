import { isMapArea } from '@core/map/areaRecord';
import { openShelf } from '@data/storage/shelf';

import type { TileVault } from './contract';

export const areaShelf = openShelf('map-areas', () => isMapArea);

/** On a phone this starts MapLibre, so it waits until there is an area to deal with. */
export function openTileVault(): TileVault {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('./vault') as typeof import('./vault')).tileVault;
}
