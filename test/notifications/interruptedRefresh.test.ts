import { createMemoryBackend } from '../../dev/fakes/storage';
import { createRuntime } from '../../src/runtime/createRuntime';
import { announceWindow, SUNDAY_WINDOW } from '../support/alertScenarios';
import { startRuntime, type TestRuntime } from '../support/testRuntime';
import { CREEK, NORTH, scriptWindows, setWeather } from '../support/testServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/**
 * Moves an announced window from Sunday 07:00 to 14:00 in a process that is killed after
 * `operationLimit` writes and notifier calls. Resolves to the next process, or to null when the
 * refresh needs no more operations than that.
 */
async function killRefresh(operationLimit: number): Promise<TestRuntime | null> {
  const backend = createMemoryBackend();
  const fields = [NORTH, CREEK];
  const { services } = await announceWindow({ backend, fields, weather: SUNDAY_WINDOW });
  let remainingCount = operationLimit;

  /** An operation past the limit never settles, so no error handler of the process runs. */
  function limitOperation<Args extends unknown[]>(operation: (...args: Args) => Promise<void>) {
    return (...args: Args) =>
      --remainingCount < 0 ? new Promise<void>(() => {}) : operation(...args);
  }
  Object.assign(backend, {
    setItem: limitOperation(backend.setItem),
    removeItem: limitOperation(backend.removeItem),
  });
  Object.assign(services.notifier, {
    scheduleNotification: limitOperation(services.notifier.scheduleNotification),
    cancelNotification: limitOperation(services.notifier.cancelNotification),
  });

  setWeather(services, scriptWindows([38, 42]));
  void createRuntime(services).runBackgroundRefresh();
  await jest.runAllTimersAsync();
  if (remainingCount >= 0) return null;
  remainingCount = Infinity;
  return startRuntime(services);
}

async function runWithEachKill(
  checkRestart: (runtime: TestRuntime) => Promise<void>,
): Promise<void> {
  for (let operationLimit = 0; ; operationLimit += 1) {
    const runtime = await killRefresh(operationLimit);
    if (!runtime) return expect(operationLimit).toBeGreaterThan(20);
    await checkRestart(runtime);
  }
}

describe('a kill at each write or notifier call of a refresh', () => {
  it('loses no event, and delivers each under a single id', () =>
    runWithEachKill(async ({ runBackgroundRefresh, stores, services, listScheduledMornings }) => {
      await runBackgroundRefresh();
      const { history } = stores.alerts.getState();
      expect(history).toMatchObject(
        ['window_cancelled', 'window_open', 'window_open'].map((type) => ({
          type,
          items: [{}, {}],
        })),
      );
      expect(new Set(services.notifier.displayed.map(({ id }) => id))).toEqual(
        new Set(history.map(({ id }) => id)),
      );
      expect(listScheduledMornings()[0]!.body).toContain('Sun 2–6 PM');
    }));

  it('leaves no scheduled morning notice whose windows differ from the saved ones', () =>
    runWithEachKill(async ({ stores, services }) => {
      const [savedNotice] = (await stores.alerts.loadState()).scheduledMornings;
      const notification = services.notifier.scheduled.get(savedNotice!.id);
      const savedStart = savedNotice!.items[0]!.windows[0]!.start;
      expect([undefined, savedStart]).toContain(notification?.target.time);
    }));
});
