import type { Map } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';

import { wrap180 } from '@core/geo/angles';
import { Glyph } from '@ui/Glyph';
import { MAP_COLORS } from '@ui/theme';

import type { MapCanvasProps, MapPin } from './canvasProps';
import { mapStyle } from './mapStyle';
import { createWebMap, watchLongPress } from './webMap';

/** What the keyboard aims with. */
const CENTRE_MARK = {
  position: 'absolute',
  top: '50%',
  left: '50%',
  display: 'flex',
  margin: -10,
  pointerEvents: 'none',
} as const;

function Pin({ map, pin }: { map: Map; pin: MapPin }): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const { place, footPx } = pin;
  useLayoutEffect(() => {
    const follow = (): void => {
      const { lng } = map.getCenter();
      const { x, y } = map.project([lng + wrap180(place.lon - lng), place.lat]);
      const shift = `translate(${Math.round(x)}px, ${Math.round(y + footPx)}px)`;
      element.current?.style.setProperty('transform', `${shift} translate(-50%, -100%)`);
    };
    follow();
    return map.on('move', follow).unsubscribe;
  }, [map, place.lat, place.lon, footPx]);
  const pointerEvents = pin.onPress ? 'auto' : 'none';
  return (
    <div ref={element} style={{ position: 'absolute', top: 0, left: 0, pointerEvents }}>
      {pin.view}
    </div>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { target, isDark, areas, pins, onSettle, onLongPress, onFail } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  const open = useEffectEvent((): Map | null => {
    try {
      return createWebMap({ container: container.current!, style: mapStyle(isDark, areas) });
    } catch {
      onFail();
      return null;
    }
  });
  useEffect(() => {
    const opened = open();
    // Until then the map has no style to compare a new one with.
    void opened?.once('style.load', () => setMap(opened));
    return () => opened?.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(mapStyle(isDark, areas));
  }, [map, isDark, areas]);

  useLayoutEffect(() => {
    map?.jumpTo({ center: [target.centre.lon, target.centre.lat], zoom: target.zoom });
  }, [map, target]);

  useEffect(() => {
    return map?.on('moveend', () => {
      const { lat, lng } = map.getCenter().wrap();
      onSettle({ centre: { lat, lon: lng }, zoom: map.getZoom() });
    }).unsubscribe;
  }, [map, onSettle]);

  useEffect(() => (map ? watchLongPress(map, onLongPress) : undefined), [map, onLongPress]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, overflow: 'clip' }}
    >
      {map &&
        // Inside the map's own element, so that a drag or a scroll on a label moves the map.
        createPortal(
          <>
            <div style={CENTRE_MARK}>
              <Glyph name="plus" size={20} color={MAP_COLORS.stem} />
            </div>
            {pins.map((pin) => (
              <Pin key={pin.id} map={map} pin={pin} />
            ))}
          </>,
          map.getCanvasContainer(),
        )}
    </div>
  );
}
