import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { LatLon } from '@core/models/position';

export type Nearest<T> = (
  from: LatLon,
  withinM: number,
  accept: (point: T) => boolean,
) => T | undefined;

/**
 * Indexes points, and returns a search for the nearest one that is accepted.
 * A search ends at the first accepted point, however far, so accepting none is slow.
 */
export function nearestAmong<T extends LatLon>(points: readonly T[]): Nearest<T> {
  if (points.length === 0) return () => undefined;
  const index = new KDBush(points.length);
  for (const { lon, lat } of points) index.add(lon, lat);
  index.finish();
  return (from, withinM, accept) => {
    const [found] = around(index, from.lon, from.lat, 1, withinM / 1000, (at: number) =>
      accept(points[at]!),
    );
    return found === undefined ? undefined : points[found];
  };
}
