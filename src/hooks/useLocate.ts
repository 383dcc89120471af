import { useState } from 'react';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import type { LocationResult } from '../core/device';
import type { Coordinates } from '../domain/coordinates';

export type LocationFailure = Exclude<LocationResult, { status: 'found' }>;

interface LocateCallbacks {
  onFound(coordinates: Coordinates): void;
  onFailure?(failure: LocationFailure): void;
}

export function useLocate({ onFound, onFailure }: LocateCallbacks) {
  const { location } = useRuntime().services;
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const [locateDevice, isLocating] = useAction(async () => {
    const result = await location.getCurrentLocation();
    setFailure(result.status === 'found' ? null : result);
    if (result.status === 'found') onFound(result.coordinates);
    else onFailure?.(result);
  });
  return { locateDevice, isLocating, failure };
}
