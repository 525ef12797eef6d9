import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { clamp } from '@core/geo/angles';
import { MAX_MAP_LAT, windowShows, type MapWindow } from '@core/map/mercator';
import type { LatLon } from '@core/models/position';
import { useMapFocus } from '@state/mapFocus';
import { useViewpoint } from '@state/viewpoint';

import { MAP_ZOOMS, type MapCamera } from './canvasProps';

const OPENING_ZOOM = 8;
const LANDMARK_ZOOM = 10;

interface MapWindowControls {
  /** Null until the screen is laid out. */
  view: MapWindow | null;
  target: MapCamera;
  goTo: (centre: LatLon, zoom: number) => void;
  onSettle: (camera: MapCamera) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

function cameraAt({ lat, lon }: LatLon, zoom: number): MapCamera {
  return {
    centre: { lat: clamp(lat, -MAX_MAP_LAT, MAX_MAP_LAT), lon },
    zoom: clamp(zoom, MAP_ZOOMS.min, MAP_ZOOMS.max),
  };
}

/** Where the map looks. It goes to "Show on map", and after a viewpoint that leaves the window. */
export function useMapWindow(): MapWindowControls {
  const [target, setTarget] = useState(() =>
    cameraAt(useViewpoint.getState().active, OPENING_ZOOM),
  );
  const [camera, setCamera] = useState(target);
  const [size, setSize] = useState<{ widthPx: number; heightPx: number } | null>(null);
  const view = useMemo(() => size && { ...camera, ...size }, [camera, size]);

  const goTo = useCallback((centre: LatLon, zoom: number) => {
    const next = cameraAt(centre, zoom);
    setTarget(next);
    setCamera(next);
  }, []);

  const showRequested = useEffectEvent(() => {
    const { place } = useMapFocus.getState();
    if (!place) return;
    useMapFocus.setState({ place: null });
    goTo(place, Math.max(camera.zoom, LANDMARK_ZOOM));
  });
  useEffect(() => {
    const unsubscribe = useMapFocus.subscribe(() => showRequested());
    // A request may have come before the map was first opened.
    useMapFocus.setState({});
    return unsubscribe;
  }, []);

  const followViewpoint = useEffectEvent((from: LatLon, to: LatLon, isJump: boolean) => {
    // A GPS fix does not pull back a user who has looked elsewhere.
    if (view && (windowShows(view, to) || !(isJump || windowShows(view, from)))) return;
    goTo(to, camera.zoom);
  });
  useEffect(
    () =>
      useViewpoint.subscribe((now, before) => {
        const isJump = now.jumps !== before.jumps;
        if (isJump || now.active !== before.active)
          followViewpoint(before.active, now.active, isJump);
      }),
    [],
  );

  useEffect(() => useMapFocus.setState({ lastView: view }), [view]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A tab that has been left may measure zero.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ widthPx: layout.width, heightPx: layout.height });
    }
  };
  return { view, target, goTo, onSettle: setCamera, onLayout };
}
