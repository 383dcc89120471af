import type { ComponentType } from 'react';

import type { BaseMapProps } from './baseMap';
import type { Billing } from './billing';
import type {
  BackgroundScheduler,
  Clock,
  Connectivity,
  DeviceLocale,
  FilePicker,
  FileStorage,
  KeyValueStorage,
  LocationService,
  SystemService,
  TimePickerProps,
} from './device';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';
import type { ForecastSource, KpSource } from './weatherSources';

/** Everything outside the app's own code. An entry point supplies adapters or fakes. */
export interface Services {
  forecastSource: ForecastSource;
  kpSource: KpSource;
  billing: Billing;
  notifier: Notifier;
  clock: Clock;
  connectivity: Connectivity;
  location: LocationService;
  deviceLocale: DeviceLocale;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  filePicker: FilePicker;
  sharing: Sharing;
  backgroundScheduler: BackgroundScheduler;
  system: SystemService;
  /** The map with tiles; null when the build has no key for it. */
  TileMap: ComponentType<BaseMapProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
}
