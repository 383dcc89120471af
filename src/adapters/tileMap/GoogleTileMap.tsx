import { Fragment, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { convertToCoordinates, convertToNativeRegion } from './geometry';
import { IconMarker } from './IconMarker';
import { LabelMarker } from './LabelMarker';
import { DARK_MAP_STYLE, DEFAULT_MAP_STYLE } from './mapStyles';
import { PolygonOverlay } from './PolygonOverlay';
import { useMarkerHandlers } from './useMarkerHandlers';
import type { BaseMapProps, MapRegion } from '../../core/baseMap';
import type { Services } from '../../core/services';
import { useTheme } from '../../theme/ThemeContext';

const CAMERA_ANIMATION_MS = 300;

interface PressEvent {
  nativeEvent: { coordinate: LatLng; action?: string };
}

function GoogleTileMap({
  ref,
  initialRegion,
  mapType,
  padding,
  polygons,
  markers,
  onReady,
  onPress,
  onLongPress,
  ...markerHandlers
}: BaseMapProps) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const { onMarkerPress, onMarkerMove } = useMarkerHandlers(markerHandlers);
  const mapRef = useRef<MapView>(null);
  // Android drops camera commands until the map is ready, and fits `initialRegion` before it applies
  // the padding. Null once the map has been ready.
  const pendingRegionRef = useRef<MapRegion | null>(initialRegion);

  function moveCamera(region: MapRegion, durationMs: number) {
    mapRef.current?.animateToRegion(convertToNativeRegion(region), durationMs);
  }

  useImperativeHandle(ref, () => ({
    showRegion(region) {
      if (pendingRegionRef.current) pendingRegionRef.current = region;
      else moveCamera(region, isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
    },
  }));

  function handleMapReady() {
    if (pendingRegionRef.current) moveCamera(pendingRegionRef.current, 0);
    pendingRegionRef.current = null;
    onReady();
  }

  function handlePress({ nativeEvent }: PressEvent) {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press')
      onPress(convertToCoordinates(nativeEvent.coordinate));
  }

  const isSatellite = mapType === 'satellite';
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(initialRegion)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      // Android reads userInterfaceStyle only on mount, so the theme is applied as a custom style.
      userInterfaceStyle="light"
      customMapStyle={theme.name === 'dark' && !isSatellite ? DARK_MAP_STYLE : DEFAULT_MAP_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onPress={handlePress}
      onPoiClick={handlePress}
      onLongPress={(event) => onLongPress?.(convertToCoordinates(event.nativeEvent.coordinate))}
    >
      {polygons.map((polygon) => (
        <PolygonOverlay key={polygon.id} {...polygon} />
      ))}
      {markers.map(({ label, ...marker }) => (
        <Fragment key={marker.id}>
          <IconMarker {...marker} onPress={onMarkerPress} onMove={onMarkerMove} />
          {label !== null && (
            <LabelMarker
              id={marker.id}
              lat={marker.lat}
              lon={marker.lon}
              label={label}
              onPress={onMarkerPress}
            />
          )}
        </Fragment>
      ))}
    </MapView>
  );
}

/** Null when this platform was built without a key, because mounting the map would crash the app. */
export function selectTileMap(googleMapsPlatforms: readonly string[]): Services['TileMap'] {
  return googleMapsPlatforms.includes(Platform.OS) ? GoogleTileMap : null;
}
