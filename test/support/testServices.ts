import { buildField, SUITABLE_VALUES } from './forecastBuilders';
import { DEVICE_LOCATION } from '../../dev/fakes/device';
import { createFakeServices, type FakeServices } from '../../dev/fakes/services';
import type { StorageBackend } from '../../dev/fakes/storage';
import type { WeatherQuery } from '../../dev/fakes/syntheticWeather';
import type { Checkpoint, Field } from '../../src/domain/field';
import type { ModelHour } from '../../src/domain/forecast';
import type { Settings } from '../../src/domain/settings';
import { HOUR_MS } from '../../src/domain/time';
import { createStores } from '../../src/store/createStores';
import { updateSettings } from '../../src/store/settingsActions';

/**
 * What differs from suitable weather at `localHour`, which counts from midnight of the first day,
 * so 27 is 03:00 tomorrow. Null means that the model has no data.
 */
export type WeatherScript = (localHour: number, query: WeatherQuery) => Partial<ModelHour> | null;

export interface TestSetup {
  fields?: Field[];
  checkpoints?: Checkpoint[];
  settings?: Partial<Settings>;
  weather?: WeatherScript;
  backend?: StorageBackend;
}

/** Midnight on Saturday 2027-01-09 on the fake device, at UTC-3. */
const FIRST_MIDNIGHT = Date.parse('2027-01-09T03:00:00Z');

export const NORTH = buildField({ ...DEVICE_LOCATION });
export const CREEK = buildField({
  id: 'creek',
  name: 'Creek',
  lat: -33.9,
  lon: -60.8,
  inMorning: false,
});
export const RAIN: Partial<ModelHour> = { rainMm: 2 };
export const STRONG_WIND: Partial<ModelHour> = { wind10: 27, gust: 27 };

export function getLocalHourTime(localHour: number): number {
  return FIRST_MIDNIGHT + localHour * HOUR_MS;
}

/** Suitable within each [startHour, endHour), and too windy at every other hour. */
export function scriptWindows(...ranges: [startHour: number, endHour: number][]): WeatherScript {
  return (hour) => (ranges.some(([start, end]) => hour >= start && hour < end) ? {} : STRONG_WIND);
}

export function setWeather({ forecastSource }: FakeServices, script: WeatherScript): void {
  forecastSource.computeHour = (query) => {
    const values = script((query.time - FIRST_MIDNIGHT) / HOUR_MS, query);
    return values && { ...SUITABLE_VALUES, ...values };
  };
}

/** Fakes at 08:24 with onboarding done, notifications allowed and no forecast cached. */
export async function createTestServices(setup: TestSetup = {}): Promise<FakeServices> {
  const { fields = [NORTH], checkpoints = [], settings, weather = () => ({}), backend } = setup;
  const services = createFakeServices(backend);
  services.clock.fixedTime = getLocalHourTime(8.4);
  setWeather(services, weather);
  await services.notifier.requestPermission();
  await services.billing.setStatus(settings?.isPro ? 'pro' : 'free');

  const stores = createStores(services);
  await updateSettings(stores, { hasCompletedOnboarding: true, ...settings });
  await stores.fields.updateState(() => fields);
  await stores.checkpoints.updateState(() => checkpoints);
  return services;
}
