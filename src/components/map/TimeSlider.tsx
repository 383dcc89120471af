import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { VerdictColor } from '../../domain/verdict';
import { useRuntime } from '../../hooks/useRuntime';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { HourStrip } from '../forecast/HourStrip';

const THUMB_WIDTH = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeSliderProps {
  /** One color per selectable hour. */
  colors: readonly VerdictColor[];
  value: number;
  valueText: string;
  onChange(value: number): void;
}

export function TimeSlider({ colors, value, valueText, onChange }: TimeSliderProps) {
  const styles = useStyles();
  const { t } = useI18n();
  const { system } = useRuntime().services;
  const [width, setWidth] = useState(0);
  const maxValue = colors.length - 1;
  const stepWidth = width / colors.length;
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) thumbValue.set(value);
  }, [value, thumbValue, isDragging]);

  const gesture = useMemo(() => {
    const reportValue = (nextValue: number) => {
      system.playHapticTick();
      onChange(nextValue);
    };
    const moveThumb = (x: number) => {
      'worklet';
      const nextValue = clamp(Math.floor(x / stepWidth), 0, maxValue);
      if (isDragging.get() && nextValue === thumbValue.get()) return;
      isDragging.set(true);
      thumbValue.set(nextValue);
      scheduleOnRN(reportValue, nextValue);
    };
    return Gesture.Pan()
      .withTestId('time-slider')
      .minDistance(0)
      .onBegin(({ x }) => moveThumb(x))
      .onUpdate(({ x }) => moveThumb(x))
      .onEnd(({ x }) => moveThumb(x))
      .onFinalize(() => isDragging.set(false));
  }, [stepWidth, maxValue, thumbValue, isDragging, system, onChange]);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (thumbValue.get() + 0.5) * stepWidth - THUMB_WIDTH / 2 }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('map.slider')}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(clamp(value + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, maxValue))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <HourStrip colors={colors} height={28} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
