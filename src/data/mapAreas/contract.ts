import type { AreaFault, MapArea } from '@core/map/area';

export interface AreaProgress {
  /** From 0 to 1. */
  fraction: number;
  bytes: number;
}

/** Where an area's tiles are kept: MapLibre's packs on phones, the Cache API in a browser. */
export interface TileVault {
  /**
   * Fetches the tiles that the area lacks, one area at a time, and resolves to its size in bytes.
   * However it ends, it has stopped requesting and writing by then.
   */
  fill(
    area: MapArea,
    onProgress: (progress: AreaProgress) => void,
    signal: AbortSignal,
  ): Promise<number>;
  /** Whether every tile is there now. Makes no request. */
  isWhole(area: MapArea): Promise<boolean>;
  discard(area: MapArea): Promise<void>;
}

export class AreaError extends Error {
  constructor(readonly fault: AreaFault) {
    super(fault);
  }
}

export function faultOfStatus(httpStatus: number): AreaFault {
  if (httpStatus === 401 || httpStatus === 403) return 'tokenRefused';
  return httpStatus === 429 ? 'rateLimited' : 'serverError';
}
