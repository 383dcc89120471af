import * as Location from 'expo-location';

import { location } from '../../src/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const nativeModule = jest.mocked(Location);

function buildPosition(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as Location.LocationObject;
}

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue(
    permission as Location.LocationPermissionResponse,
  );
}

function setLastKnownPositionAge(ageMs: number) {
  nativeModule.getLastKnownPositionAsync.mockImplementation(async (options) =>
    ageMs <= (options?.maxAge ?? Infinity) ? buildPosition(-34, -61) : null,
  );
}

async function getLocationAfterTimeout() {
  nativeModule.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = location.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

beforeEach(() => setPermission({ granted: true, canAskAgain: true }));

it('returns the coordinates of a fix', async () => {
  nativeModule.getCurrentPositionAsync.mockResolvedValue(buildPosition(-33.9, -60.57));
  expect(await location.getCurrentLocation()).toEqual({
    status: 'found',
    coordinates: { lat: -33.9, lon: -60.57 },
  });
});

it.each([true, false])('returns denied with canAskAgain %s', async (canAskAgain) => {
  setPermission({ granted: false, canAskAgain });
  expect(await location.getCurrentLocation()).toEqual({ status: 'denied', canAskAgain });
});

it('uses a one-minute-old position after the fix times out', async () => {
  setLastKnownPositionAge(60_000);
  expect(await getLocationAfterTimeout()).toEqual({
    status: 'found',
    coordinates: { lat: -34, lon: -61 },
  });
});

it('returns unavailable after the timeout when the last position is ten minutes old', async () => {
  setLastKnownPositionAge(600_000);
  expect(await getLocationAfterTimeout()).toEqual({ status: 'unavailable' });
});

it('returns unavailable when location services are disabled', async () => {
  const error = new Error('Location services are disabled');
  nativeModule.getCurrentPositionAsync.mockRejectedValue(error);
  nativeModule.getLastKnownPositionAsync.mockRejectedValue(error);
  expect(await location.getCurrentLocation()).toEqual({ status: 'unavailable' });
});
