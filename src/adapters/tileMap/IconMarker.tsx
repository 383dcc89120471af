import { memo, useRef } from 'react';
import { Image, type ImageRequireSource, Platform } from 'react-native';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';

import { convertToCoordinates, convertToLatLng } from './geometry';
import type { MapMarker, MarkerIcon } from '../../core/baseMap';
import type { Coordinates } from '../../domain/coordinates';

const ICON_SOURCES: Record<MarkerIcon, ImageRequireSource> = {
  green: require('../../../assets/markers/green.png'),
  amber: require('../../../assets/markers/amber.png'),
  red: require('../../../assets/markers/red.png'),
  grey: require('../../../assets/markers/grey.png'),
  point: require('../../../assets/markers/point.png'),
  vertex: require('../../../assets/markers/vertex.png'),
};

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface IconMarkerProps extends Omit<MapMarker, 'label'> {
  onPress(markerId: string): void;
  onMove(markerId: string, coordinates: Coordinates): void;
}

/**
 * Android draws the `image` prop and ignores `icon`. iOS loads both through the legacy bridge, which
 * React Native no longer has, so there the image is a child view that is redrawn once it has loaded.
 */
export const IconMarker = memo(function IconMarker({
  id,
  lat,
  lon,
  icon,
  accessibilityLabel,
  onPress,
  onMove,
}: IconMarkerProps) {
  const markerRef = useRef<NativeMarker>(null);
  const source = ICON_SOURCES[icon];
  const usesChildView = Platform.OS === 'ios';
  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng({ lat, lon })}
      anchor={CENTER_ANCHOR}
      image={usesChildView ? undefined : source}
      tracksViewChanges={false}
      draggable={icon === 'vertex'}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(id)}
      onDragEnd={(event) => onMove(id, convertToCoordinates(event.nativeEvent.coordinate))}
    >
      {usesChildView && <Image source={source} onLoad={() => markerRef.current?.redraw()} />}
    </Marker>
  );
});
