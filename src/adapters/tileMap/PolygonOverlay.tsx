import { memo, useMemo } from 'react';
import { Polygon } from 'react-native-maps';

import { convertToLatLng } from './geometry';
import type { MapPolygon } from '../../core/baseMap';

/** Not tappable, because iOS reports a polygon's tap at 0, 0. The map receives the tap instead. */
export const PolygonOverlay = memo(function PolygonOverlay({
  polygon,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapPolygon) {
  const coordinates = useMemo(
    () => polygon.map(([lat, lon]) => convertToLatLng({ lat, lon })),
    [polygon],
  );
  return (
    <Polygon
      coordinates={coordinates}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
      tappable={false}
    />
  );
});
