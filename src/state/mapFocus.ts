import { create } from 'zustand';

import type { MapWindow } from '@core/map/mercator';
import type { LatLon } from '@core/models/position';

interface MapFocus {
  /** A place that the map has been asked to show. The map clears it once it has gone there. */
  place: LatLon | null;
  /** What the map last showed, for the download form. */
  lastView: MapWindow | null;
}

export const useMapFocus = create<MapFocus>(() => ({ place: null, lastView: null }));

export function focusMapOn({ lat, lon }: LatLon): void {
  useMapFocus.setState({ place: { lat, lon } });
}
