import { getWindowState } from '../../src/domain/alerts';
import { deleteField, updateField, type FieldDraft } from '../../src/store/fieldActions';
import { updateSettings } from '../../src/store/settingsActions';
import { announceWindow, CONSTANT_RAIN, MIDDAY_WINDOW } from '../support/alertScenarios';
import { startRuntime, type TestRuntime } from '../support/testRuntime';
import {
  CREEK,
  getLocalHourTime,
  NORTH,
  RAIN,
  scriptWindows,
  type WeatherScript,
} from '../support/testServices';

describe('a cancellation', () => {
  it('lists every affected field with its own reasons in one notice', async () => {
    const runtime = await announceWindow({ fields: [NORTH, CREEK] });
    await runtime.forceRefresh((_hour, { point }) =>
      point.lat === CREEK.lat ? { gust: 40 } : RAIN,
    );
    const items = [
      { fieldId: NORTH.id, reasons: ['rain'] },
      { fieldId: CREEK.id, reasons: ['gust'] },
    ];
    expect(runtime.listEvents('window_cancelled')).toMatchObject([{ items }]);
  });

  it('follows one amber hour, and says what is left of that window only', async () => {
    const weather = scriptWindows([10, 14], [31, 35]);
    const runtime = await announceWindow({ weather });
    await runtime.forceRefresh((hour, query) =>
      hour === 10 ? { rainMm: 0.2 } : weather(hour, query),
    );
    expect(runtime.listDisplayedBodies('window_cancelled')).toEqual([
      'North: Sat 10–11 AM is off: rain. Still suitable: Sat 11 AM–2 PM',
    ]);
  });

  it('includes the hour in progress and no earlier hour', async () => {
    const runtime = await announceWindow();
    runtime.setLocalHour(13.9);
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listDisplayedBodies('window_cancelled')).toEqual([
      'North: Sat 1–2 PM is off: rain. Nothing is left.',
    ]);
  });

  it('is not repeated, before or after a restart', async () => {
    const runtime = await announceWindow();
    await runtime.forceRefresh(CONSTANT_RAIN);
    await runtime.forceRefresh();
    await (await startRuntime(runtime.services)).forceRefresh();
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });

  it.each<[string, (runtime: TestRuntime) => Promise<unknown>]>([
    ['a lapse', ({ stores }) => updateSettings(stores, { isPro: false })],
    [
      'window alerts are turned off',
      ({ stores }) => updateSettings(stores, { areWindowAlertsEnabled: false }),
    ],
    ['the field is renamed', ({ stores }) => updateField(stores, NORTH.id, { name: 'Hill' })],
    ['the clock was a week ahead', async ({ setLocalHour }) => setLocalHour(7 * 24)],
  ])('is still sent after %s', async (_title, applyChange) => {
    const runtime = await announceWindow();
    await applyChange(runtime);
    await runtime.alertScheduler.syncAlerts();
    runtime.setLocalHour(9);
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });

  it.each<[string, WeatherScript]>([
    ['grey hours', (hour) => (hour < 24 ? null : RAIN)],
    ['data_missing alone', () => ({ gust: null })],
  ])('does not follow %s, and the hours stay announced', async (_title, weather) => {
    const runtime = await announceWindow();
    await runtime.forceRefresh(weather);
    expect(runtime.listEvents('window_cancelled')).toHaveLength(0);
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listEvents('window_cancelled')).toHaveLength(1);
  });
});

describe("the user's own edit", () => {
  /** The first two hours of MIDDAY_WINDOW are green for Standard and amber for Strict. */
  const weather: WeatherScript = (hour, query) =>
    hour === 10 || hour === 11 ? { wind10: 16, gust: 16 } : MIDDAY_WINDOW(hour, query);

  it.each<[string, Partial<FieldDraft>]>([
    ['profile', { profileId: 'strict' }],
    ['method', { methodId: 'mistblower' }],
    ['label limits', { conditions: { labelLimits: { maxWindKmh: 12 } } }],
    ['working hours', { conditions: { workingHours: { from: '12:00', to: '18:00' } } }],
  ])('of the %s silently keeps only the hours that are still suitable', async (_title, changes) => {
    const runtime = await announceWindow({ weather });
    await updateField(runtime.stores, NORTH.id, changes);
    await runtime.forceRefresh();
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.listDisplayedBodies('window_cancelled')).toEqual([
      'North: Sat 12–2 PM is off: rain. Nothing is left.',
    ]);
  });

  it('is silent when one label limit replaces another of the same value', async () => {
    const fields = [{ ...NORTH, conditions: { labelLimits: { maxWindKmh: 15 } } }];
    const runtime = await announceWindow({ fields });
    await updateField(runtime.stores, NORTH.id, { conditions: { labelLimits: { maxTempC: 15 } } });
    await runtime.forceRefresh();
    expect(runtime.listEvents('window_cancelled')).toEqual([]);
  });
});

describe('a deleted field', () => {
  it('loses its announced hours and its history link, and keeps its name', async () => {
    const { stores, alertScheduler } = await announceWindow({ fields: [NORTH, CREEK] });
    await deleteField(stores, NORTH.id);
    await alertScheduler.syncAlerts();
    expect(stores.alerts.getState()).toMatchObject({
      announced: [{ fieldId: CREEK.id }],
      history: [{ items: [{ fieldId: null, fieldName: 'North' }, { fieldId: CREEK.id }] }],
    });
  });
});

describe('the state of an announced window', () => {
  function listStates({ listEvents }: TestRuntime, localHour: number) {
    const { windows } = listEvents('window_open')[0]!.items[0]!;
    return windows.map((window) => getWindowState(window, getLocalHourTime(localHour)));
  }

  it.each([
    ['forecast', 9.9],
    ['open', 10],
    ['open', 13.9],
    ['passed', 14],
  ])('is %s at hour %d', async (state, localHour) => {
    expect(listStates(await announceWindow(), localHour)).toEqual([state]);
  });

  it('is cancelled only for the window that lost an hour', async () => {
    const runtime = await announceWindow({ weather: scriptWindows([10, 14], [31, 35]) });
    await runtime.forceRefresh(scriptWindows([10, 13], [31, 35]));
    expect(listStates(runtime, 9)).toEqual(['cancelled', 'forecast']);
  });
});
