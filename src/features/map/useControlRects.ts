import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { PixelRect } from '@core/map/labels';
import type { MapWindow } from '@core/map/mercator';
import { GUTTER } from '@ui/theme';

type Control = 'top' | 'rail' | 'key' | 'foot';

interface ControlRects {
  rects: readonly PixelRect[];
  /** The rail and the key stand on the foot. */
  footPx: number;
  measure: (control: Control) => (event: LayoutChangeEvent) => void;
}

const UNMEASURED = { width: 0, height: 0 };

/** Where the controls cover the map. Worked out from their sizes: the web reports no mere move. */
export function useControlRects(view: MapWindow | null): ControlRects {
  const [sizes, setSizes] = useState({
    top: UNMEASURED,
    rail: UNMEASURED,
    key: UNMEASURED,
    foot: UNMEASURED,
  });
  const { widthPx = 0, heightPx = 0 } = view ?? {};
  const rects = useMemo(() => {
    const { top, rail, key, foot } = sizes;
    const floorPx = heightPx - foot.height;
    return [
      { ...top, x: GUTTER, y: GUTTER },
      { ...rail, x: widthPx - GUTTER - rail.width, y: floorPx - rail.height },
      { ...key, x: GUTTER, y: floorPx - key.height },
      { ...foot, x: 0, y: floorPx },
    ];
  }, [sizes, widthPx, heightPx]);
  return {
    rects,
    footPx: sizes.foot.height,
    measure:
      (control) =>
      ({ nativeEvent: { layout } }) =>
        setSizes((known) => ({ ...known, [control]: layout })),
  };
}
