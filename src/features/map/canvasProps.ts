import type { ReactElement } from 'react';

import type { MapArea } from '@core/map/area';
import type { MapWindow } from '@core/map/mercator';
import type { LatLon } from '@core/models/position';

export type MapCamera = Pick<MapWindow, 'centre' | 'zoom'>;

export const MAP_ZOOMS = { min: 2, max: 17 } as const;

/** A view that the map keeps on a place. Text in the style itself would need a glyph server. */
export interface MapPin {
  id: string;
  place: LatLon;
  /** The view is centred on its place, and its lower edge lies this far below it. */
  footPx: number;
  view: ReactElement;
  onPress?: () => void;
}

export interface MapCanvasProps {
  /** The map jumps there whenever this is a new object. */
  target: MapCamera;
  isDark: boolean;
  areas: readonly MapArea[];
  pins: readonly MapPin[];
  onSettle: (camera: MapCamera) => void;
  onLongPress: (place: LatLon) => void;
  onFail: () => void;
}
