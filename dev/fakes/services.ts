import { createFakeBilling } from './billing';
import {
  createFakeClock,
  createFakeConnectivity,
  createFakeDeviceLocale,
  createFakeFilePicker,
  createFakeLocation,
  createFakeSharing,
  createFakeSystem,
} from './device';
import { createFakeNotifier } from './notifier';
import {
  createFakeFileStorage,
  createFakeKeyValueStorage,
  createMemoryBackend,
  type StorageBackend,
} from './storage';
import { createFakeForecastSource, createFakeKpSource } from './weatherSources';
import type { Services } from '../../src/core/services';

const NO_COMPONENTS: Pick<Services, 'TileMap' | 'TimePicker'> = {
  TileMap: null,
  TimePicker: () => null,
};

/** Imports no React Native, so that logic tests and benchmarks can run it on plain Node. */
export function createFakeServices(backend: StorageBackend = createMemoryBackend()) {
  const clock = createFakeClock();
  return {
    ...NO_COMPONENTS,
    clock,
    forecastSource: createFakeForecastSource(clock),
    kpSource: createFakeKpSource(clock),
    billing: createFakeBilling(backend),
    notifier: createFakeNotifier(),
    connectivity: createFakeConnectivity(),
    location: createFakeLocation(),
    deviceLocale: createFakeDeviceLocale(),
    keyValueStorage: createFakeKeyValueStorage(backend),
    fileStorage: createFakeFileStorage(backend),
    filePicker: createFakeFilePicker(),
    sharing: createFakeSharing(),
    backgroundScheduler: { registerRefreshTask: async () => {} },
    system: createFakeSystem(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
