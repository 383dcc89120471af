import { useRef, useState } from 'react';

import { useLocate } from './useLocate';
import type { Coordinates } from '../domain/coordinates';
import { parseLocationText, type LocationTextError } from '../domain/locationText';
import { formatCoordinates } from '../i18n/valueFormat';

interface LocationState {
  /** Null while `text` is not a location, so an unreadable text never leaves an old pin in force. */
  pin: Coordinates | null;
  text: string;
  textError: Exclude<LocationTextError, 'empty'> | null;
  /** The last pin that did not come from a tap, which the map must move to. */
  mapTarget: Coordinates | null;
}

function findTextError(text: string): LocationState['textError'] {
  const result = parseLocationText(text);
  return 'error' in result && result.error !== 'empty' ? result.error : null;
}

/** One location that is set by the GPS, by a tap on the map, or by typed or pasted text. */
export function useLocationInput(initialPin: Coordinates | null) {
  const [state, setState] = useState<LocationState>({
    pin: initialPin,
    text: initialPin ? formatCoordinates(initialPin) : '',
    textError: null,
    mapTarget: null,
  });
  /** Cleared by a tap or by typing, so that a slow GPS fix cannot replace what the user chose. */
  const isAwaitingFixRef = useRef(false);

  function placePin(pin: Coordinates, mapTarget: Coordinates | null = null) {
    isAwaitingFixRef.current = false;
    setState({ pin, text: formatCoordinates(pin), textError: null, mapTarget });
  }

  function changeText(text: string) {
    isAwaitingFixRef.current = false;
    const result = parseLocationText(text);
    const pin = 'coordinates' in result ? result.coordinates : null;
    setState({ pin, text, textError: null, mapTarget: pin });
  }

  /** Shows why the text is not a location. Returns whether it is one, or is blank. */
  function validateText(): boolean {
    setState((previous) => ({ ...previous, textError: findTextError(previous.text) }));
    return findTextError(state.text) === null;
  }

  const locate = useLocate({
    onFound(pin) {
      if (isAwaitingFixRef.current) placePin(pin, pin);
    },
  });

  function locateDevice() {
    isAwaitingFixRef.current = true;
    locate.locateDevice();
  }

  return { ...state, ...locate, locateDevice, placePin, changeText, validateText };
}

export type LocationInput = ReturnType<typeof useLocationInput>;
