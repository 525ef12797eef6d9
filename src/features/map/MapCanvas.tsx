import {
  Camera,
  Images,
  LogManager,
  Map,
  Marker,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';

import { wrap180 } from '@core/geo/angles';
import type { LatLon } from '@core/models/position';

import { MAP_ZOOMS, type MapCanvasProps } from './canvasProps';
import { GRID_IMAGE, mapStyle } from './mapStyle';

const IMAGES = { [GRID_IMAGE.name]: GRID_IMAGE.source };

const toLngLat = ({ lat, lon }: LatLon): LngLat => [lon, lat];
const toPlace = ([lon, lat]: LngLat): LatLon => ({ lat, lon: wrap180(lon) });

// MapLibre tries to refresh old tiles, and their host does not exist, on purpose.
LogManager.onLog(({ message }) => /map-areas\.invalid|Failed to load tile/.test(message));

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { target, isDark, areas, pins, onSettle, onLongPress } = props;
  const camera = useRef<CameraRef>(null);
  // As text, or `Map` would serialise the state outlines on every render.
  const styleText = useMemo(() => JSON.stringify(mapStyle(isDark, areas)), [isDark, areas]);
  const stop = useMemo(() => ({ center: toLngLat(target.centre), zoom: target.zoom }), [target]);

  // There is no camera until the map is laid out; it then starts from `initialViewState`.
  useEffect(() => void camera.current?.jumpTo(stop), [stop]);

  return (
    <Map
      testID="map"
      mapStyle={styleText}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onRegionDidChange={({ nativeEvent }) =>
        onSettle({ centre: toPlace(nativeEvent.center), zoom: nativeEvent.zoom })
      }
      onLongPress={({ nativeEvent }) => onLongPress(toPlace(nativeEvent.lngLat))}
    >
      <Camera
        ref={camera}
        initialViewState={stop}
        minZoom={MAP_ZOOMS.min}
        maxZoom={MAP_ZOOMS.max}
      />
      <Images images={IMAGES} />
      {pins.map(({ id, place, footPx, view, onPress }) => (
        // The map takes the touch before the view does, so a tap arrives here.
        <Marker
          key={id}
          lngLat={toLngLat(place)}
          anchor="bottom"
          offset={[0, footPx]}
          onPress={onPress}
        >
          {view}
        </Marker>
      ))}
    </Map>
  );
}
