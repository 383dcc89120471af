import { createRefreshedRuntime, type TestRuntime } from './testRuntime';
import { RAIN, scriptWindows, type TestSetup, type WeatherScript } from './testServices';
import { createMemoryBackend } from '../../dev/fakes/storage';

export const PRO = { isPro: true };
export const NO_WINDOW = scriptWindows();
/** Saturday from 10:00 to 14:00. */
export const MIDDAY_WINDOW = scriptWindows([10, 14]);
/** Sunday from 07:00 to 11:00. */
export const SUNDAY_WINDOW = scriptWindows([31, 35]);
export const CONSTANT_RAIN: WeatherScript = () => RAIN;

/** A Pro runtime that has announced MIDDAY_WINDOW. */
export function announceWindow(setup?: TestSetup): Promise<TestRuntime> {
  return createRefreshedRuntime({ settings: PRO, weather: MIDDAY_WINDOW, ...setup });
}

/** A storage backend whose writes reject while `isFull` is set. */
export function createFillableBackend() {
  const memory = createMemoryBackend();
  const backend = {
    ...memory,
    isFull: false,
    async setItem(key: string, value: string) {
      if (backend.isFull) throw new Error(`ENOSPC: cannot write ${key}`);
      await memory.setItem(key, value);
    },
  };
  return backend;
}
