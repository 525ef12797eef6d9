import { useEffect, useState, type ReactElement } from 'react';

import type { MapCanvasProps } from './canvasProps';

/** Keeps MapLibre and the state outlines out of the start-up bundle. */
export function LazyMapCanvas(props: MapCanvasProps): ReactElement | null {
  const [loaded, setLoaded] = useState<typeof import('./MapCanvas') | null>(null);
  const { onFail } = props;
  useEffect(() => void import('./MapCanvas').then(setLoaded, onFail), [onFail]);
  return loaded && <loaded.MapCanvas {...props} />;
}
