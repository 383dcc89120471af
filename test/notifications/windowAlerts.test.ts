import { announceWindow, MIDDAY_WINDOW, NO_WINDOW, PRO } from '../support/alertScenarios';
import { startRuntime } from '../support/testRuntime';
import { CREEK, getLocalHourTime, NORTH, scriptWindows } from '../support/testServices';

describe('a window alert', () => {
  it('is on by default with Pro, and targets the field and the start of the window', async () => {
    const { services } = await announceWindow();
    expect(services.notifier.displayed).toMatchObject([
      { title: 'New 4 h window', target: { fieldId: NORTH.id, time: getLocalHourTime(10) } },
    ]);
  });

  it.each([
    ['on the free tier', {}],
    ['when window alerts are off', { ...PRO, areWindowAlertsEnabled: false }],
  ])('is not created %s', async (_title, settings) => {
    expect((await announceWindow({ settings })).listEvents('window_open')).toEqual([]);
  });

  it.each([2, 3, 4] as const)('needs at least minWindowH = %i hours', async (minWindowH) => {
    const weather = scriptWindows([10, 9 + minWindowH], [20, 20 + minWindowH]);
    const { listEvents } = await announceWindow({ settings: { ...PRO, minWindowH }, weather });
    expect(listEvents('window_open')).toMatchObject([
      { items: [{ windows: [{ start: getLocalHourTime(20) }] }] },
    ]);
  });

  it.each<[string, [number, number], number]>([
    ['includes a window that starts in 47.6 h', [56, 60], 1],
    ['excludes a window that starts in 48.6 h', [57, 61], 0],
    ['excludes a window with too few remaining hours', [2, 10], 0],
  ])('%s', async (_title, window, alertCount) => {
    const { listEvents } = await announceWindow({ weather: scriptWindows(window) });
    expect(listEvents('window_open')).toHaveLength(alertCount);
  });

  it('gives only the remaining hours of an open window', async () => {
    const { services } = await announceWindow({ weather: scriptWindows([2, 11]) });
    expect(services.notifier.displayed).toMatchObject([
      { title: 'New 3 h window', body: expect.stringContaining('Sat 8–11 AM') },
    ]);
  });

  it('holds all windows of all fields', async () => {
    const weather = scriptWindows([10, 14], [31, 35]);
    const { listEvents } = await announceWindow({ fields: [NORTH, CREEK], weather });
    const items = [NORTH, CREEK].map(({ id }) => ({ fieldId: id, windows: [{}, {}] }));
    expect(listEvents('window_open')).toMatchObject([{ items }]);
  });

  it('is not created from a stale cache', async () => {
    const runtime = await announceWindow({ weather: scriptWindows([60, 64]) });
    runtime.services.forecastSource.isFailing = true;
    runtime.setLocalHour(20);
    await runtime.refreshForecasts();
    expect(runtime.listEvents('window_open')).toEqual([]);
  });
});

describe('an announced window', () => {
  it.each([
    ['is silent when it grows by 1 h', 15, 1],
    ['is announced again when it grows by minWindowH', 17, 2],
  ])('%s', async (_title, endHour, alertCount) => {
    const runtime = await announceWindow();
    await runtime.forceRefresh(scriptWindows([10, endHour]));
    expect(runtime.services.notifier.displayed).toHaveLength(alertCount);
  });

  it('is announced again when it returns after a cancellation', async () => {
    const runtime = await announceWindow();
    await runtime.forceRefresh(NO_WINDOW);
    await runtime.forceRefresh(MIDDAY_WINDOW);
    expect(runtime.listDisplayedBodies('window_open')).toHaveLength(2);
  });

  it('is not repeated by the same data, before or after a restart', async () => {
    const runtime = await announceWindow();
    await runtime.forceRefresh();
    await (await startRuntime(runtime.services)).forceRefresh();
    expect(runtime.services.notifier.displayed).toHaveLength(1);
  });

  it('is not repeated when the clock passes it and is set back', async () => {
    const runtime = await announceWindow();
    for (const localHour of [15, 9]) {
      runtime.setLocalHour(localHour);
      await runtime.refreshForecasts();
    }
    expect(runtime.services.notifier.displayed).toHaveLength(1);
  });
});
