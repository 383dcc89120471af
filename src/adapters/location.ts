import * as Location from 'expo-location';

import type { LocationService } from '../core/device';
import { waitWithTimeout } from '../core/tasks';
import { MINUTE_MS, SECOND_MS } from '../domain/time';

/** expo-location has no timeout option. */
const FIX_TIMEOUT_MS = 10 * SECOND_MS;
/** An older position may belong to the previous field. */
const LAST_KNOWN_MAX_AGE_MS = 2 * MINUTE_MS;

async function findPosition(): Promise<Location.LocationObject | null> {
  try {
    // The default accuracy relies on Wi-Fi and cell towers, which are sparse on farmland.
    const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return await waitWithTimeout(fix, FIX_TIMEOUT_MS);
  } catch {
    return Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
  }
}

export const location: LocationService = {
  async getCurrentLocation() {
    try {
      const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied', canAskAgain };
      const position = await findPosition();
      if (!position) return { status: 'unavailable' };
      const { latitude, longitude } = position.coords;
      return { status: 'found', coordinates: { lat: latitude, lon: longitude } };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
