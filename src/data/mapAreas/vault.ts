import {
  OfflineManager,
  TransformRequestManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import { Paths } from 'expo-file-system';

import type { AreaFault, MapArea } from '@core/map/area';
import { STORED_TILES_URL } from '@core/map/tiles';

import { AreaError, faultOfStatus, type AreaProgress, type TileVault } from './contract';
import { mapboxTilesUrl, mapboxToken } from './mapbox';
import { sideLoadPackStyle } from './packStyle';

/** MapLibre reports progress only every 64 tiles, which takes a while on a weak signal. */
const STALL_MS = 120_000;
/** How long MapLibre's own retries get after a dropped request. */
const RECOVERY_MS = 20_000;
/** MapLibre only logs a failed write, so a full disk has to be looked for. */
const MIN_FREE_BYTES = 20_000_000;
/** MapLibre counts a 404 as an empty tile. A pack this small holds its style and nothing else. */
const EMPTY_PACK_BYTES = 512;

const isDiskFull = (): boolean => Paths.availableDiskSpace < MIN_FREE_BYTES;

async function packOf(area: MapArea): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find((pack) => pack.metadata.areaId === area.id);
}

/** Sends requests for stored tiles on to Mapbox, until the returned function is called. */
function routeToMapbox(): () => void {
  // Android applies both rules in OkHttp, and iOS just before it sends: after the database's key is set.
  const address = TransformRequestManager.addUrlTransform({
    find: `^${STORED_TILES_URL}`,
    replace: mapboxTilesUrl(),
  });
  const token = TransformRequestManager.addUrlSearchParam({
    match: `^${mapboxTilesUrl()}`,
    name: 'access_token',
    value: mapboxToken(),
  });
  return () => {
    TransformRequestManager.removeUrlTransform(address);
    TransformRequestManager.removeUrlSearchParam(token);
  };
}

async function createPack(area: MapArea): Promise<OfflinePack> {
  const { bbox: bounds, minZoom, maxZoom } = area;
  const mapStyle = await sideLoadPackStyle();
  const options = { mapStyle, bounds, minZoom, maxZoom, metadata: { areaId: area.id } };
  // `follow` replaces these listeners, for a new pack as for a resumed one.
  const ignore = (): void => {};
  return OfflineManager.createPack(options, ignore, ignore);
}

/** Runs a pack until it is complete, fails or goes quiet. */
function follow(
  pack: OfflinePack,
  onProgress: (progress: AreaProgress) => void,
  signal: AbortSignal,
): Promise<number> {
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let isOver = false;
  return new Promise<number>((resolve, reject) => {
    const fail = (fault: AreaFault): void => reject(new AreaError(fault));
    const failUnlessItMoves = (fault: AreaFault, withinMs: number): void => {
      clearTimeout(watchdog);
      if (!isOver) watchdog = setTimeout(() => fail(isDiskFull() ? 'diskFull' : fault), withinMs);
    };
    let counted = -1;
    let isRecovering = false;
    const onStatus = (status: OfflinePackStatus): void => {
      const bytes = status.completedResourceSize;
      if (status.state === 'complete') return resolve(bytes);
      if (isOver || status.completedResourceCount <= counted) return;
      counted = status.completedResourceCount;
      isRecovering = false;
      failUnlessItMoves('stalled', STALL_MS);
      onProgress({ fraction: status.percentage / 100 || 0, bytes });
    };
    const onError = (message: string): void => {
      const httpStatus = /HTTP status code (\d+)/.exec(message)?.[1];
      const fault = httpStatus ? faultOfStatus(Number(httpStatus)) : 'unreachable';
      if (fault === 'tokenRefused' || fault === 'rateLimited') return fail(fault);
      if (!isRecovering) failUnlessItMoves(fault, RECOVERY_MS);
      isRecovering = true;
    };

    if (signal.aborted) return fail('interrupted');
    signal.addEventListener('abort', () => fail('interrupted'));
    failUnlessItMoves('stalled', STALL_MS);
    OfflineManager.addListener(
      pack.id,
      (_, status) => onStatus(status),
      (_, error) => onError(error.message),
    )
      .then(() => (isOver ? undefined : pack.resume()))
      // A pack whose tiles are all there already can finish before anyone listens.
      .then(() => pack.status())
      .then(onStatus, reject);
  }).finally(() => {
    isOver = true;
    clearTimeout(watchdog);
    OfflineManager.removeListener(pack.id);
    return pack.pause();
  });
}

export const tileVault: TileVault = {
  async fill(area, onProgress, signal) {
    if (isDiskFull()) throw new AreaError('diskFull');
    const closeRoute = routeToMapbox();
    try {
      const pack = (await packOf(area)) ?? (await createPack(area));
      const bytes = await follow(pack, onProgress, signal);
      if (bytes > EMPTY_PACK_BYTES) return bytes;
      // Or a retry would find its empty tiles and ask for none.
      await tileVault.discard(area);
      throw new AreaError('serverError');
    } finally {
      closeRoute();
    }
  },

  async isWhole(area) {
    return (await (await packOf(area))?.status())?.state === 'complete';
  },

  async discard(area) {
    const pack = await packOf(area);
    if (!pack) return;
    await OfflineManager.deletePack(pack.id);
    // A deleted pack's tiles stay in the ambient cache, and take up room, until it is cleared.
    await OfflineManager.clearAmbientCache();
  },
};
