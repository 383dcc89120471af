import { deleteField } from '../../src/store/fieldActions';
import { updateSettings } from '../../src/store/settingsActions';
import { CONSTANT_RAIN, PRO, SUNDAY_WINDOW } from '../support/alertScenarios';
import {
  buildIndexedFields,
  createRefreshedRuntime,
  createTestRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/testRuntime';
import { getLocalHourTime, NORTH, scriptWindows } from '../support/testServices';

describe('the schedule', () => {
  it.each([
    ['06:00', [30, 54, 78]],
    ['09:30', [9.5, 33.5, 57.5]],
  ])('holds the next three occurrences of %s', async (morningTime, localHours) => {
    const runtime = await createRefreshedRuntime({ settings: { morningTime } });
    const times = runtime.listScheduledMornings().map(({ time }) => time);
    expect(times).toEqual(localHours.map(getLocalHourTime));
  });

  it("follows the device's wall clock across a daylight-saving change", async () => {
    const runtime = await createTestRuntime();
    runtime.services.deviceLocale.zone = { name: 'Europe/Madrid', fallbackOffsetMinutes: 60 };
    runtime.services.clock.fixedTime = Date.parse('2027-03-26T12:00Z');
    await runtime.refreshForecasts();
    expect(runtime.listScheduledMornings().map(({ time }) => time)).toEqual(
      ['2027-03-27T05:00Z', '2027-03-28T04:00Z', '2027-03-29T04:00Z'].map(Date.parse),
    );
  });

  it.each<[string, (runtime: TestRuntime) => Promise<void>]>([
    [
      'the notice is turned off',
      ({ stores }) => updateSettings(stores, { isMorningNoticeEnabled: false }),
    ],
    ['the last field is deleted', ({ stores }) => deleteField(stores, NORTH.id)],
    ['all data is erased', ({ eraseAllData }) => eraseAllData()],
  ])('is empty after %s', async (_title, applyChange) => {
    const runtime = await createRefreshedRuntime();
    await applyChange(runtime);
    await runtime.alertScheduler.syncAlerts();
    expect(runtime.listScheduledMornings()).toEqual([]);
  });

  it('keeps a notice that is due and not yet delivered', async () => {
    const runtime = await createRefreshedRuntime();
    const [dueNotice] = runtime.listScheduledMornings();
    runtime.setLocalHour(30.2);
    await runtime.refreshForecasts();
    expect(runtime.listScheduledMornings()[0]).toBe(dueNotice);
  });
});

describe('the notification', () => {
  it('lists the windows of its own 48 h and the fetch time', async () => {
    const weather = scriptWindows([10, 14], [31, 32], [77, 80], [81, 83]);
    const { listScheduledMornings } = await createRefreshedRuntime({ weather });
    expect(listScheduledMornings().slice(0, 2)).toMatchObject([
      { body: 'North: Sun 7–8 AM, Tue 5–8 AM\nForecast from Sat 8:24 AM' },
      { body: 'North: Tue 5–8 AM, Tue 9–11 AM\nForecast from Sat 8:24 AM' },
    ]);
  });

  it('says that there is no window, and why, after a refresh removes it', async () => {
    const runtime = await createRefreshedRuntime({ weather: SUNDAY_WINDOW });
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listScheduledMornings()[0]!.body).toContain('No window in 48 h (rain).');
  });

  it('asks for a refresh when the forecast ends within its 48 h', async () => {
    const { listScheduledMornings } = await createRefreshedRuntime({ weather: CONSTANT_RAIN });
    expect(listScheduledMornings()[2]!.body).toContain('open the app to refresh');
  });

  it('asks for a refresh when there is no forecast', async () => {
    const { alertScheduler, listScheduledMornings } = await createTestRuntime();
    await alertScheduler.syncAlerts();
    expect(listScheduledMornings()[0]!.body).toContain('open the app to refresh');
  });

  it.each([
    [1, false],
    [5, true],
  ])('names %i fields when isPro is %s', async (fieldCount, isPro) => {
    const fields = buildIndexedFields(6);
    const runtime = await createRefreshedRuntime({ fields, settings: { isPro } });
    expect(runtime.listScheduledMornings()[0]!.body.match(/Lot \d/g)).toHaveLength(fieldCount);
  });

  it('targets its own day when the first window began the day before', async () => {
    const runtime = await createRefreshedRuntime({ weather: scriptWindows([22, 33]) });
    expect(runtime.listScheduledMornings()[0]!.target.time).toBe(getLocalHourTime(30));
  });
});

describe('the history', () => {
  it.each([
    ['has no entry before the notice is due', [29.9], 0],
    ['has one entry after several restarts', [30, 31, 32], 1],
    ['has one entry when the clock is set back across the notice', [31, 29, 31], 1],
  ])('%s', async (_title, localHours, entryCount) => {
    let runtime = await createRefreshedRuntime();
    for (const localHour of localHours) {
      runtime = await startRuntime(runtime.services);
      runtime.setLocalHour(localHour);
      await runtime.refreshForecasts();
    }
    expect(runtime.listEvents('morning')).toHaveLength(entryCount);
  });
});

describe('the hours of a notice', () => {
  it.each([
    ['are not cancelled before it is due', 29.9, 0],
    ['are cancelled on the free tier once it is due', 30, 1],
  ])('%s', async (_title, localHour, cancellationCount) => {
    const runtime = await createRefreshedRuntime({ weather: SUNDAY_WINDOW });
    runtime.setLocalHour(localHour);
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(cancellationCount);
  });

  it('are not repeated by a window alert', async () => {
    const weather = scriptWindows([60, 64]);
    const runtime = await createRefreshedRuntime({ settings: PRO, weather });
    runtime.setLocalHour(31);
    await runtime.refreshForecasts();
    expect(runtime.services.notifier.displayed).toEqual([]);
  });
});
