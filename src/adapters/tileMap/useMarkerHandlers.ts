import { useLayoutEffect, useMemo, useRef } from 'react';

import type { BaseMapProps } from '../../core/baseMap';

type MarkerHandlers = Pick<BaseMapProps, 'onMarkerPress' | 'onMarkerMove'>;

/** Stable functions that call the latest `handlers`, so that a new closure re-renders no marker. */
export function useMarkerHandlers(handlers: MarkerHandlers): Required<MarkerHandlers> {
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  return useMemo(
    () => ({
      onMarkerPress: (markerId) => handlersRef.current.onMarkerPress?.(markerId),
      onMarkerMove: (markerId, coordinates) =>
        handlersRef.current.onMarkerMove?.(markerId, coordinates),
    }),
    [],
  );
}
