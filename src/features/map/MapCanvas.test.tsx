import { fireEvent, render, screen } from '@testing-library/react-native';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { Text } from 'react-native';

import { MapCanvas } from './MapCanvas';

const mockJumpTo = jest.fn();
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Marker: 'Marker',
  Images: 'Images',
  Camera: function Camera({ ref }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ jumpTo: mockJumpTo }));
    return null;
  },
  LogManager: { onLog() {} },
}));

const AREA = { id: 'a', bbox: [-105.1, 39.6, -104.9, 39.8], minZoom: 8, maxZoom: 12 };
const props = {
  target: { centre: { lat: 39.7, lon: -105 }, zoom: 8 },
  isDark: false,
  areas: [AREA],
  pins: [
    {
      id: 'p',
      place: { lat: 38.8, lon: -105.04 },
      footPx: 5,
      view: <Text>Pikes Peak</Text>,
      onPress: jest.fn(),
    },
  ],
  onSettle: jest.fn(),
  onLongPress: jest.fn(),
};

test('the phone’s map gets a valid style whose only address cannot exist', () => {
  render(<MapCanvas {...props} />);
  const { mapStyle } = screen.getByTestId('map').props;
  expect(validateStyleMin(JSON.parse(mapStyle))).toEqual([]);
  expect(mapStyle.match(/\w+:\/\/[^/]+/g)).toEqual(['https://map-areas.invalid']);
  expect(JSON.parse(mapStyle).sources.a).toMatchObject({
    bounds: AREA.bbox,
    minzoom: 8,
    maxzoom: 12,
  });
});

test('MapLibre’s events, longitude first, become places', () => {
  render(<MapCanvas {...props} />);
  const map = screen.getByTestId('map');
  fireEvent(map, 'longPress', { nativeEvent: { lngLat: [181, 52], point: [10, 20] } });
  expect(props.onLongPress).toHaveBeenCalledWith({ lat: 52, lon: -179 });
  fireEvent(map, 'regionDidChange', {
    nativeEvent: {
      center: [-106, 40],
      zoom: 9.5,
      bearing: 0,
      pitch: 0,
      bounds: [-107, 39, -105, 41],
    },
  });
  expect(props.onSettle).toHaveBeenCalledWith({ centre: { lat: 40, lon: -106 }, zoom: 9.5 });
  fireEvent.press(screen.getByText('Pikes Peak'));
  expect(props.pins[0].onPress).toHaveBeenCalled();
});

test('the camera moves for a new target, and not for any other change', () => {
  render(<MapCanvas {...props} />);
  mockJumpTo.mockClear();
  screen.rerender(<MapCanvas {...props} pins={[]} />);
  screen.rerender(<MapCanvas {...props} target={{ centre: { lat: 47, lon: -122 }, zoom: 10 }} />);
  expect(mockJumpTo.mock.calls).toEqual([[{ center: [-122, 47], zoom: 10 }]]);
});
