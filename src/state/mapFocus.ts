import { create } from 'zustand';

import type { LatLon } from '@core/models/position';

/** A place that the map has been asked to show. The map clears it once it has gone there. */
export const useMapFocus = create<{ place: LatLon | null }>(() => ({ place: null }));

export function focusMapOn({ lat, lon }: LatLon): void {
  useMapFocus.setState({ place: { lat, lon } });
}
