import { buildField } from './forecastBuilders';
import {
  createTestServices,
  getLocalHourTime,
  setWeather,
  type TestSetup,
  type WeatherScript,
} from './testServices';
import type { FakeServices } from '../../dev/fakes/services';
import type { AlertType } from '../../src/domain/alerts';
import { getPointKey, type Coordinates } from '../../src/domain/coordinates';
import type { Field } from '../../src/domain/field';
import { createRuntime } from '../../src/runtime/createRuntime';

/** A new process on `services`: a second call with the same services simulates a restart. */
export async function startRuntime(services: FakeServices) {
  const runtime = createRuntime(services);
  await runtime.loadStores();

  function setLocalHour(localHour: number): void {
    services.clock.fixedTime = getLocalHourTime(localHour);
  }

  return {
    ...runtime,
    services,
    setLocalHour,
    /** A forced refresh, which receives `weather` when it is given. */
    forceRefresh(weather?: WeatherScript): Promise<boolean> {
      if (weather) setWeather(services, weather);
      return runtime.refreshForecasts({ isForced: true });
    },
    loadForecast: (point: Coordinates) => runtime.forecastCache.loadForecast(getPointKey(point)),
    getStatus: () => runtime.stores.status.getState(),
    listEvents: (type: AlertType) =>
      runtime.stores.alerts.getState().history.filter((event) => event.type === type),
    listDisplayedBodies: (type: AlertType) =>
      services.notifier.displayed.filter(({ channel }) => channel === type).map(({ body }) => body),
    listScheduledMornings: () =>
      [...services.notifier.scheduled.values()].sort((first, second) => first.time! - second.time!),
  };
}

export type TestRuntime = Awaited<ReturnType<typeof startRuntime>>;

export async function createTestRuntime(setup?: TestSetup): Promise<TestRuntime> {
  return startRuntime(await createTestServices(setup));
}

/** A runtime whose first refresh has completed, at 08:24. */
export async function createRefreshedRuntime(setup?: TestSetup): Promise<TestRuntime> {
  const runtime = await createTestRuntime(setup);
  await runtime.refreshForecasts();
  return runtime;
}

/** Fields with distinct pointKeys in the device's zone. The latitude of each equals its index. */
export function buildIndexedFields(fieldCount: number): Field[] {
  return Array.from({ length: fieldCount }, (_, index) =>
    buildField({ id: `field-${index}`, name: `Lot ${index}`, lat: index, lon: -60 }),
  );
}

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Delays every forecast response until `releaseResponses` is called. */
export function deferResponses({ forecastSource }: FakeServices) {
  const { fetchForecasts } = forecastSource;
  const firstRequest = createDeferred();
  const release = createDeferred();
  forecastSource.fetchForecasts = async (points, dayCount) => {
    const forecasts = await fetchForecasts(points, dayCount);
    firstRequest.resolve();
    await release.promise;
    return forecasts;
  };
  return { firstRequest: firstRequest.promise, releaseResponses: () => release.resolve() };
}
