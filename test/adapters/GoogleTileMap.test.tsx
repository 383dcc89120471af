import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { animateToRegion, redrawMarker } from './reactNativeMapsMock';
import { setPlatform } from './setPlatform';
import { selectTileMap } from '../../src/adapters/tileMap/GoogleTileMap';
import { DARK_MAP_STYLE, DEFAULT_MAP_STYLE } from '../../src/adapters/tileMap/mapStyles';
import type { BaseMapHandle, BaseMapProps, MapMarker, MapPolygon } from '../../src/core/baseMap';
import { ThemeContext } from '../../src/theme/ThemeContext';
import { THEMES } from '../../src/theme/themes';

jest.mock('react-native-maps', () => jest.requireActual('./reactNativeMapsMock').moduleMock);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const TileMap = selectTileMap(['ios'])!;
const REGION = { lat: 10, lon: 20, latSpan: 1, lonSpan: 2 };
const NATIVE_REGION = { latitude: 10, longitude: 20, latitudeDelta: 1, longitudeDelta: 2 };
const EVENT = { nativeEvent: { coordinate: { latitude: 3, longitude: 4 } } };
const MARKER: MapMarker = {
  id: 'north',
  lat: 1,
  lon: 2,
  icon: 'grey',
  label: null,
  accessibilityLabel: 'North',
};
const POLYGON: MapPolygon = {
  id: 'north',
  polygon: [
    [1, 2],
    [1, 3],
    [0, 3],
  ],
  fillColor: '#1F875080',
  strokeColor: '#1F8750',
  strokeWidth: 2,
};

function buildMap(props: Partial<BaseMapProps> = {}) {
  return (
    <TileMap
      initialRegion={{ lat: 0, lon: 0, latSpan: 5, lonSpan: 5 }}
      mapType="standard"
      padding={{ top: 80, bottom: 160 }}
      polygons={[]}
      markers={[]}
      onReady={jest.fn()}
      onPress={jest.fn()}
      onMarkerPress={jest.fn()}
      {...props}
    />
  );
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);

beforeEach(() => jest.clearAllMocks());

it('is null when only the other platform has a key', () => {
  setPlatform('android');
  expect(selectTileMap(['ios'])).toBeNull();
});

describe('map', () => {
  it('is a north-up Google map', () => {
    render(buildMap());
    expect(getMap().props).toMatchObject({
      provider: 'google',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it.each([
    ['standard', 'light', { mapType: 'standard', customMapStyle: DEFAULT_MAP_STYLE }],
    ['standard', 'dark', { mapType: 'standard', customMapStyle: DARK_MAP_STYLE }],
    ['satellite', 'dark', { mapType: 'hybrid', customMapStyle: DEFAULT_MAP_STYLE }],
  ] as const)('styles mapType %s for the %s theme', (mapType, themeName, expectedProps) => {
    render(<ThemeContext value={THEMES[themeName]}>{buildMap({ mapType })}</ThemeContext>);
    expect(getMap().props).toMatchObject(expectedProps);
  });

  it('calls onReady when the native map is ready', () => {
    const onReady = jest.fn();
    render(buildMap({ onReady }));
    fireEvent(getMap(), 'mapReady');
    expect(onReady).toHaveBeenCalled();
  });

  it.each([
    ['press', 'onPress'],
    ['poiClick', 'onPress'],
    ['longPress', 'onLongPress'],
  ])('passes the coordinates of a %s event to %s', (eventName, handlerName) => {
    const handler = jest.fn();
    render(buildMap({ [handlerName]: handler }));
    fireEvent(getMap(), eventName, EVENT);
    expect(handler).toHaveBeenCalledWith({ lat: 3, lon: 4 });
  });

  it('ignores a press that bubbles from a marker', () => {
    const onPress = jest.fn();
    render(buildMap({ onPress }));
    fireEvent(getMap(), 'press', { nativeEvent: { ...EVENT.nativeEvent, action: 'marker-press' } });
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  it.each([
    [300, false],
    [0, true],
  ])('moves to a region in %i ms when reduced motion is %s', (expectedDurationMs, isReduced) => {
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);
    const ref = createRef<BaseMapHandle>();
    render(buildMap({ ref }));
    fireEvent(getMap(), 'mapReady');
    ref.current!.showRegion(REGION);
    expect(animateToRegion).toHaveBeenLastCalledWith(NATIVE_REGION, expectedDurationMs);
  });

  it('defers showRegion until the map is ready', () => {
    const ref = createRef<BaseMapHandle>();
    render(buildMap({ ref }));
    ref.current!.showRegion(REGION);
    fireEvent(getMap(), 'mapReady');
    expect(animateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
  });

  it('fits initialRegion only on the first ready event', () => {
    render(buildMap({ initialRegion: REGION }));
    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'mapReady');
    expect(animateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
  });
});

describe('overlays', () => {
  it('draws an untappable polygon from [lat, lon] vertices', () => {
    render(buildMap({ polygons: [POLYGON] }));
    const { props } = screen.UNSAFE_getByType(Polygon);
    expect(props).toMatchObject({ tappable: false, fillColor: POLYGON.fillColor });
    expect(props.coordinates[0]).toEqual({ latitude: 1, longitude: 2 });
  });

  it.each(['green', 'amber', 'red', 'grey', 'point', 'vertex'] as const)(
    'passes %s.png as the image prop on Android',
    (icon) => {
      setPlatform('android');
      render(buildMap({ markers: [{ ...MARKER, icon }] }));
      expect(getMarker().props.image.testUri).toContain(`markers/${icon}.png`);
    },
  );

  it('redraws an iOS marker once its child image has loaded', () => {
    render(buildMap({ markers: [MARKER] }));
    fireEvent(screen.UNSAFE_getByType(Image), 'load');
    expect(getMarker().props.image).toBeUndefined();
    expect(redrawMarker).toHaveBeenCalled();
  });

  it('makes only vertex markers draggable', () => {
    render(buildMap({ markers: [MARKER, { ...MARKER, id: 'vertex-0', icon: 'vertex' }] }));
    expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.draggable)).toEqual([
      false,
      true,
    ]);
  });

  it('reports where a vertex is dropped', () => {
    const onMarkerMove = jest.fn();
    render(buildMap({ markers: [{ ...MARKER, icon: 'vertex' }], onMarkerMove }));
    fireEvent(getMarker(), 'dragEnd', EVENT);
    expect(onMarkerMove).toHaveBeenCalledWith('north', { lat: 3, lon: 4 });
  });

  it('reports a press on a label as a press on its marker', () => {
    const onMarkerPress = jest.fn();
    render(buildMap({ markers: [{ ...MARKER, label: 'North' }], onMarkerPress }));
    fireEvent.press(screen.getByText('North'));
    expect(onMarkerPress).toHaveBeenCalledWith('north');
  });

  it('calls the latest onMarkerPress', () => {
    const onMarkerPress = jest.fn();
    render(buildMap({ markers: [MARKER] }));
    screen.rerender(buildMap({ markers: [MARKER], onMarkerPress }));
    fireEvent.press(getMarker());
    expect(onMarkerPress).toHaveBeenCalledWith('north');
  });

  it('re-renders only the polygon and the badge whose verdict changed', () => {
    const buildOverlays = (icon: 'green' | 'red') => ({
      polygons: [{ ...POLYGON }, { ...POLYGON, id: 'creek', fillColor: icon }],
      markers: [{ ...MARKER }, { ...MARKER, id: 'creek', label: 'Creek', icon }],
    });
    render(buildMap(buildOverlays('green')));
    jest.clearAllMocks();
    screen.rerender(buildMap(buildOverlays('red')));
    expect(Polygon).toHaveBeenCalledTimes(1);
    expect(Marker).toHaveBeenCalledTimes(1);
  });
});
