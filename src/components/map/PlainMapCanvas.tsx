import { memo, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { PlainMarker, VertexMarker } from './PlainMarkers';
import {
  createPolygonPath,
  getVisibleBounds,
  overlapsBounds,
  type Point,
  type Size,
  type Viewport,
} from './projection';
import type { BaseMapProps, MapPolygon } from '../../core/baseMap';
import type { MapType } from '../../domain/settings';
import { useTheme } from '../../theme/ThemeContext';

/** Renders SVG elements, with the origin at the centre of `viewport`. */
export interface MapBackgroundProps extends Size {
  viewport: Viewport;
  mapType: MapType;
}

interface PlainMapCanvasProps extends Pick<
  BaseMapProps,
  'mapType' | 'polygons' | 'markers' | 'onMarkerPress' | 'onMarkerMove'
> {
  size: Size;
  center: Point;
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  Background?: ComponentType<MapBackgroundProps>;
}

/** The canvas is this many times the map's size, so that a short drag does not uncover its edge. */
const OVERSCAN_FACTOR = 1.4;
const GRID_SPACING = 72;

const GridBackground = memo(function GridBackground({
  viewport,
  width,
  height,
}: MapBackgroundProps) {
  const spacing = 2 ** Math.round(Math.log2(GRID_SPACING / viewport.scale)) * viewport.scale;
  const listOffsets = (center: number, length: number) => {
    const halfCount = Math.ceil(length / spacing / 2);
    const phase = (center * viewport.scale) % spacing;
    return Array.from(
      { length: 2 * halfCount + 1 },
      (_, index) => (index - halfCount) * spacing - phase,
    );
  };
  const lines = [
    ...listOffsets(viewport.x, width).map((x) => `M${x} ${-height / 2}v${height}`),
    ...listOffsets(viewport.y, height).map((y) => `M${-width / 2} ${y}h${width}`),
  ];
  return <Path d={lines.join('')} stroke={useTheme().colors.greyFill} strokeOpacity={0.2} />;
});

const PolygonShape = memo(function PolygonShape({
  polygon,
  fillColor,
  strokeColor,
  strokeWidth,
  viewport,
}: MapPolygon & { viewport: Viewport }) {
  return (
    <Path
      d={createPolygonPath(polygon, viewport)}
      fill={fillColor}
      stroke={strokeColor}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
});

/** The overlays as drawn for `viewport`, transformed to follow `liveViewport` during a gesture. */
export function PlainMapCanvas(props: PlainMapCanvasProps) {
  const { size, center, viewport, liveViewport, mapType, Background = GridBackground } = props;
  const width = size.width * OVERSCAN_FACTOR;
  const height = size.height * OVERSCAN_FACTOR;
  const bounds = getVisibleBounds(viewport, { width, height });
  const polygons = props.polygons.filter(({ polygon }) => overlapsBounds(polygon, bounds));
  const markers = props.markers.filter(({ lat, lon }) => overlapsBounds([[lat, lon]], bounds));
  const gestureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    return {
      transform: [
        { translateX: (viewport.x - x) * scale },
        { translateY: (viewport.y - y) * scale },
        { scale: scale / viewport.scale },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.canvas,
        { width, height, left: center.x - width / 2, top: center.y - height / 2 },
        gestureStyle,
      ]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <Background viewport={viewport} mapType={mapType} width={width} height={height} />
        {polygons.map((polygon) => (
          <PolygonShape key={polygon.id} {...polygon} viewport={viewport} />
        ))}
      </Svg>
      {markers.map((marker) =>
        marker.icon === 'vertex' ? (
          <VertexMarker
            key={`${marker.id} ${marker.lat} ${marker.lon}`}
            {...marker}
            viewport={viewport}
            onMove={props.onMarkerMove}
          />
        ) : (
          <PlainMarker
            key={marker.id}
            {...marker}
            viewport={viewport}
            onPress={props.onMarkerPress}
          />
        ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute' },
});
