import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

const PLAY_STEP_MS = 700;

/** The map's hour, as an offset from the current one, and its playback. */
export function useTimeLapse(maxHourOffset: number) {
  const [state, setState] = useState({ hourOffset: 0, isPlaying: false });
  const hourOffset = Math.min(state.hourOffset, maxHourOffset);
  const isPlaying = state.isPlaying && hourOffset < maxHourOffset;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(
      () => setState((previous) => ({ ...previous, hourOffset: previous.hourOffset + 1 })),
      PLAY_STEP_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying]);

  useFocusEffect(
    useCallback(() => {
      const stopPlayback = () => setState((previous) => ({ ...previous, isPlaying: false }));
      return stopPlayback;
    }, []),
  );

  const selectHourOffset = useCallback(
    (offset: number) => setState({ hourOffset: offset, isPlaying: false }),
    [],
  );

  function togglePlayback() {
    setState({ hourOffset: hourOffset === maxHourOffset ? 0 : hourOffset, isPlaying: !isPlaying });
  }

  return { hourOffset, isPlaying, selectHourOffset, togglePlayback };
}
