import { deleteField } from '../../src/store/fieldActions';
import { updateSettings } from '../../src/store/settingsActions';
import {
  announceWindow,
  CONSTANT_RAIN,
  createFillableBackend,
  MIDDAY_WINDOW,
  NO_WINDOW,
  PRO,
  SUNDAY_WINDOW,
} from '../support/alertScenarios';
import { createTestRuntime, startRuntime, type TestRuntime } from '../support/testRuntime';
import { CREEK, NORTH } from '../support/testServices';

const REFUSED = { isGranted: false, canAskAgain: true };

function rejectNextCall(
  { services }: TestRuntime,
  method: 'configureChannels' | 'getPermission' | 'scheduleNotification' | 'cancelNotification',
): void {
  jest.spyOn(services.notifier, method).mockRejectedValueOnce(new Error(`${method} failed`));
}

describe('with permission refused', () => {
  let runtime: TestRuntime;

  beforeEach(async () => {
    runtime = await createTestRuntime({ settings: PRO, weather: SUNDAY_WINDOW });
    runtime.services.notifier.permission = REFUSED;
    await runtime.refreshForecasts();
  });

  it('records every type of event and notifies of none', async () => {
    runtime.setLocalHour(30.5);
    await runtime.forceRefresh(CONSTANT_RAIN);
    const types = runtime.stores.alerts.getState().history.map(({ type }) => type);
    expect(types).toEqual(['window_cancelled', 'morning', 'window_open']);
    expect(runtime.services.notifier.displayed).toEqual([]);
    expect(runtime.listScheduledMornings()).toEqual([]);
  });

  it('schedules the mornings, and replays no alert, once permission is granted', async () => {
    await runtime.alertScheduler.requestPermission();
    expect(runtime.listScheduledMornings()).toHaveLength(3);
    expect(runtime.services.notifier.displayed).toEqual([]);
  });
});

describe('with permission revoked', () => {
  it('leaves no scheduled notice that lists a window that is gone', async () => {
    const runtime = await announceWindow({ weather: SUNDAY_WINDOW });
    runtime.services.notifier.permission = REFUSED;
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(JSON.stringify(runtime.listScheduledMornings())).not.toContain('7–11 AM');
  });
});

describe('when the notifier rejects', () => {
  it.each(['configureChannels', 'getPermission', 'scheduleNotification'] as const)(
    'in %s, the next refresh delivers the cancellation',
    async (method) => {
      const runtime = await announceWindow();
      rejectNextCall(runtime, method);
      await runtime.forceRefresh(CONSTANT_RAIN);
      await runtime.refreshForecasts();
      expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
    },
  );

  it('in cancelNotification, the same refresh delivers the cancellation', async () => {
    const runtime = await announceWindow();
    await updateSettings(runtime.stores, { morningTime: '05:00' });
    rejectNextCall(runtime, 'cancelNotification');
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });

  it('a window alert, the same refresh delivers the cancellation', async () => {
    const runtime = await announceWindow();
    rejectNextCall(runtime, 'scheduleNotification');
    await runtime.forceRefresh(SUNDAY_WINDOW);
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });
});

describe('an undelivered window alert', () => {
  let runtime: TestRuntime;

  beforeEach(async () => {
    runtime = await createTestRuntime({ fields: [NORTH, CREEK], settings: PRO });
    rejectNextCall(runtime, 'scheduleNotification');
    await runtime.forceRefresh(MIDDAY_WINDOW);
  });

  it('is dropped once its windows have passed', async () => {
    runtime.setLocalHour(14);
    await runtime.refreshForecasts();
    expect(runtime.listDisplayedBodies('window_open')).toEqual([]);
  });

  it('is dropped once its windows are cancelled', async () => {
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listDisplayedBodies('window_open')).toEqual([]);
  });

  it('omits a field that was deleted', async () => {
    await deleteField(runtime.stores, NORTH.id);
    await runtime.refreshForecasts();
    expect(runtime.listDisplayedBodies('window_open')).toEqual([
      expect.stringMatching(/^Creek.*$/),
    ]);
  });
});

describe('on a full disk', () => {
  it('delivers a cancellation, once in a process', async () => {
    const backend = createFillableBackend();
    const runtime = await announceWindow({ backend });
    backend.isFull = true;
    await runtime.forceRefresh(CONSTANT_RAIN);
    await runtime.forceRefresh();
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });

  it.each([
    ['in the same process', async (runtime: TestRuntime) => runtime],
    ['across restarts', ({ services }: TestRuntime) => startRuntime(services)],
  ])('defers a window alert until it can be saved, %s', async (_title, getNextRuntime) => {
    const backend = createFillableBackend();
    const runtime = await announceWindow({ backend, weather: NO_WINDOW });
    backend.isFull = true;
    await runtime.forceRefresh(MIDDAY_WINDOW);
    await (await getNextRuntime(runtime)).forceRefresh();
    expect(runtime.listDisplayedBodies('window_open')).toHaveLength(0);
    backend.isFull = false;
    await (await getNextRuntime(runtime)).forceRefresh();
    expect(runtime.listDisplayedBodies('window_open')).toHaveLength(1);
  });
});
