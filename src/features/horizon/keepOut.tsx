import { useLayoutEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

import type { RectPx } from '@core/view/labelFrame';

export interface KeepOutZones {
  watch(view: View): () => void;
  /** Call when the view that the controls float over changes size. */
  remeasure(): void;
}

function createZones(
  scene: RefObject<View | null>,
  report: (rects: RectPx[]) => void,
): KeepOutZones {
  const rectsByView = new Map<View, RectPx | null>();
  let reported = '[]';

  const publish = (): void => {
    const rects = [...rectsByView.values()].filter((rect) => rect !== null);
    if (JSON.stringify(rects) === reported) return;
    reported = JSON.stringify(rects);
    report(rects);
  };

  // All of them: one control that grows moves the others, and browsers report no mere move.
  const remeasure = (): void => {
    if (!scene.current) return;
    for (const view of rectsByView.keys()) {
      view.measureLayout(scene.current, (x, y, width, height) => {
        if (!rectsByView.has(view)) return;
        rectsByView.set(view, width * height > 0 ? { x, y, width, height } : null);
        publish();
      });
    }
  };

  return {
    remeasure,
    watch(view) {
      rectsByView.set(view, null);
      return () => {
        rectsByView.delete(view);
        publish();
        setTimeout(remeasure);
      };
    },
  };
}

/** Where the controls lie within `scene`, so that labels can stay clear of them. */
export function useKeepOut(scene: RefObject<View | null>): [RectPx[], KeepOutZones] {
  const [rects, setRects] = useState<RectPx[]>([]);
  const [zones] = useState(() => createZones(scene, setRects));
  return [rects, zones];
}

/** A View that labels stay clear of. */
export function KeepOut({ zones, ...props }: ViewProps & { zones: KeepOutZones }): ReactElement {
  const view = useRef<View>(null);
  useLayoutEffect(() => (view.current ? zones.watch(view.current) : undefined), [zones]);
  return <View ref={view} collapsable={false} onLayout={zones.remeasure} {...props} />;
}
