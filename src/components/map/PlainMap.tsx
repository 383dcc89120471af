import { useImperativeHandle, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PlainMapCanvas, type MapBackgroundProps } from './PlainMapCanvas';
import { PlainMapControls } from './PlainMapControls';
import {
  fitViewport,
  projectCoordinates,
  unprojectPoint,
  type Point,
  type Size,
} from './projection';
import { usePanZoom } from './usePanZoom';
import type { BaseMapProps, MapRegion } from '../../core/baseMap';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { layout } from '../ui/layout';

interface PlainMapProps extends BaseMapProps {
  /** Drawn under the overlays; by default a grid. */
  Background?: ComponentType<MapBackgroundProps>;
}

function MeasuredPlainMap({
  ref,
  size,
  padding,
  initialRegion,
  onPress,
  onLongPress,
  ...props
}: PlainMapProps & { size: Size }) {
  const visibleHeight = Math.max(size.height / 3, size.height - padding.top - padding.bottom);
  const center = { x: size.width / 2, y: padding.top + visibleHeight / 2 };
  const fitRegion = (region: MapRegion) =>
    fitViewport(region, { width: size.width, height: visibleHeight });
  const { viewport, liveViewport, setViewport, panZoomGesture } = usePanZoom(
    fitRegion(initialRegion),
  );
  useImperativeHandle(ref, () => ({ showRegion: (region) => setViewport(fitRegion(region)) }));

  const getOffset = ({ x, y }: Point) => ({ x: x - center.x, y: y - center.y });

  function handleTap(position: Point) {
    const offset = getOffset(position);
    const marker = props.markers.findLast((candidate) => {
      const { x, y } = projectCoordinates(candidate, viewport);
      return Math.hypot(x - offset.x, y - offset.y) <= MIN_TOUCH_SIZE / 2;
    });
    if (marker) props.onMarkerPress?.(marker.id);
    else onPress(unprojectPoint(offset, viewport));
  }

  const gesture = Gesture.Race(
    panZoomGesture,
    Gesture.LongPress()
      .withTestId('map-long-press')
      .enabled(onLongPress !== undefined)
      .runOnJS(true)
      .onStart((position) => onLongPress?.(unprojectPoint(getOffset(position), viewport))),
    Gesture.Tap().withTestId('map-tap').runOnJS(true).onStart(handleTap),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={layout.fill}>
          {/* A new key applies the redrawn shapes and their identity transform in the same frame. */}
          <PlainMapCanvas
            key={`${viewport.x} ${viewport.y} ${viewport.scale}`}
            {...props}
            size={size}
            center={center}
            viewport={viewport}
            liveViewport={liveViewport}
          />
        </View>
      </GestureDetector>
      <PlainMapControls viewport={viewport} bottom={padding.bottom} onChange={setViewport} />
    </>
  );
}

/** A map with no tiles: the overlays on a blank base, with pan, zoom and a scale bar. */
export function PlainMap(props: PlainMapProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="plain-map"
      style={useStyles().map}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A hidden tab can be laid out with no size, which must not reset the viewport.
        if (width > 0) setSize({ width, height });
        props.onReady();
      }}
    >
      {size && <MeasuredPlainMap {...props} size={size} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceInset },
}));
