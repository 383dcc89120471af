import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { projectCoordinates, unprojectPoint, type Point, type Viewport } from './projection';
import type { BaseMapProps, MapMarker } from '../../core/baseMap';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { VerdictBadge } from '../ui/VerdictBadge';

type MarkerProps = MapMarker & { viewport: Viewport };

const BADGE_SIZE = 26;
const LABEL_WIDTH = 130;

/** Touches are handled by the map's tap gesture; `onPress` serves screen readers. */
export const PlainMarker = memo(function PlainMarker(
  props: MarkerProps & { onPress: BaseMapProps['onMarkerPress'] },
) {
  const { id, icon, label, accessibilityLabel, viewport, onPress } = props;
  const styles = useStyles();
  const { x, y } = projectCoordinates(props, viewport);
  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onPress?.(id)}
      style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <View style={styles.halo}>
        {icon === 'point' || icon === 'vertex' ? (
          <View style={styles.dot} />
        ) : (
          <VerdictBadge color={icon} size={BADGE_SIZE - 4} />
        )}
      </View>
      {label !== null && (
        <Text
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  );
});

export function VertexMarker(props: MarkerProps & { onMove: BaseMapProps['onMarkerMove'] }) {
  const { id, accessibilityLabel, viewport, onMove } = props;
  const styles = useStyles();
  const origin = projectCoordinates(props, viewport);
  const position = useSharedValue(origin);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));

  const handleDrop = (offset: Point) => onMove?.(id, unprojectPoint(offset, viewport));
  // The small distance lets this gesture win over the map's own pan.
  const drag = Gesture.Pan()
    .minDistance(1)
    .onChange(({ translationX, translationY }) => {
      position.set({ x: origin.x + translationX, y: origin.y + translationY });
    })
    .onEnd(() => scheduleOnRN(handleDrop, position.get()));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        aria-label={accessibilityLabel}
        style={[styles.vertexTarget, positionStyle]}
      >
        <View style={styles.vertex} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -BADGE_SIZE / 2,
    alignItems: 'center',
    gap: 2,
  },
  halo: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  dot: { width: 16, height: 16, borderRadius: RADIUS.full, backgroundColor: colors.text },
  label: {
    maxWidth: LABEL_WIDTH,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 11,
    backgroundColor: colors.surface,
    ...elevation,
  },
  vertexTarget: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  vertex: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.full,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
