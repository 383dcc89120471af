import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from './projection';

const MIN_SCALE = 300;
/** About 0.1 m per point. */
const MAX_SCALE = 4e8;

function clampViewport({ x, y, scale }: Viewport): Viewport {
  'worklet';
  return {
    x: clamp(x, -0.5, 0.5),
    y: clamp(y, -0.5, 0.5),
    scale: clamp(scale, MIN_SCALE, MAX_SCALE),
  };
}

/** A gesture moves `liveViewport` on the UI thread; `viewport` follows when the gesture ends. */
export function usePanZoom(initialViewport: Viewport) {
  const [viewport, setRenderedViewport] = useState(() => clampViewport(initialViewport));
  const liveViewport = useSharedValue(viewport);

  const setViewport = useCallback(
    (nextViewport: Viewport) => {
      liveViewport.set(clampViewport(nextViewport));
      setRenderedViewport(clampViewport(nextViewport));
    },
    [liveViewport],
  );

  const panZoomGesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = liveViewport.get();
        liveViewport.set(clampViewport({ x: x - changeX / scale, y: y - changeY / scale, scale }));
      })
      .onEnd(() => scheduleOnRN(setRenderedViewport, liveViewport.get()));
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange }) => {
        const current = liveViewport.get();
        liveViewport.set(clampViewport({ ...current, scale: current.scale * scaleChange }));
      })
      .onEnd(() => scheduleOnRN(setRenderedViewport, liveViewport.get()));
    return Gesture.Simultaneous(pan, pinch);
  }, [liveViewport]);

  return { viewport, liveViewport, setViewport, panZoomGesture };
}
