import { between, oneOf, shape, text } from '@core/saved/records';

import { AREA_FAULTS, AREA_STATES, AREA_ZOOMS, type MapArea } from './area';
import type { Box } from './mercator';

const isZoom = between(AREA_ZOOMS.min, AREA_ZOOMS.max);

export const isMapArea = shape<MapArea>({
  id: text(),
  name: text(),
  bbox: (value): value is Box =>
    Array.isArray(value) && value.length === 4 && value.every(between(-180, 180)),
  minZoom: isZoom,
  maxZoom: isZoom,
  state: oneOf(...AREA_STATES),
  bytes: between(0, Infinity),
  fault: oneOf(...AREA_FAULTS, null),
});
