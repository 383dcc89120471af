import { LANGUAGES } from '../../src/domain/settings';
import { announceWindow, CONSTANT_RAIN, MIDDAY_WINDOW, PRO } from '../support/alertScenarios';
import { buildIndexedFields } from '../support/testRuntime';
import { NORTH, RAIN, scriptWindows, type TestSetup } from '../support/testServices';

async function getAlertBody(setup: TestSetup): Promise<string> {
  return (await announceWindow(setup)).listDisplayedBodies('window_open')[0]!;
}

describe('the text of a window alert', () => {
  it.each([
    ['en', /^North: Sat 10 PM–3 AM \+1/],
    ['es', /^North: sáb\.? 22–03 h \+1/],
    ['pt', /^North: sáb\.? 22–03 h \+1/],
    ['fr', /^North\s: sam\.? 22–03 h \+1/],
  ] as const)('has the day and the clock of %s', async (lang, expectedText) => {
    const weather = scriptWindows([22, 27]);
    expect(await getAlertBody({ settings: { ...PRO, lang }, weather })).toMatch(expectedText);
  });

  it("has the field's day and hours, and names a zone that differs from the device's", async () => {
    const fields = [{ ...NORTH, lon: 175 }];
    expect(await getAlertBody({ fields })).toContain('North (UTC+12): Sun 1–5 AM');
  });

  it('says how many models agree', async () => {
    const body = await getAlertBody({
      weather: (hour, query) =>
        hour === 11 && query.modelId === 'GFS' ? { wind10: 20 } : MIDDAY_WINDOW(hour, query),
    });
    expect(body).toMatch(/\(2 of 3 models.*\)$/);
  });

  it('counts the windows after the third', async () => {
    const weather = scriptWindows([10, 13], [14, 17], [18, 21], [31, 34], [35, 38]);
    expect(await getAlertBody({ weather })).toMatch(/Sat 6–9 PM[^,]*, \+2 more$/);
  });

  it('states an agreement that all windows share once', async () => {
    const weather = scriptWindows([10, 13], [14, 17], [18, 21]);
    expect((await getAlertBody({ weather })).match(/models/g)).toHaveLength(1);
  });

  it('states the agreement of each window when they differ', async () => {
    const windows = scriptWindows([10, 13], [14, 17]);
    const body = await getAlertBody({
      weather: (hour, query) =>
        hour === 11 && query.modelId === 'GFS' ? { wind10: 20 } : windows(hour, query),
    });
    expect(body.match(/\d of 3/g)).toEqual(['2 of 3', '3 of 3']);
  });

  it('counts the fields after the fifth', async () => {
    const lines = (await getAlertBody({ fields: buildIndexedFields(7) })).split('\n');
    expect(lines.slice(5)).toEqual(['+2 more fields']);
  });
});

describe('the text of a cancellation', () => {
  it('names the fields after the fifth, with their reasons', async () => {
    const runtime = await announceWindow({ fields: buildIndexedFields(7) });
    await runtime.forceRefresh(CONSTANT_RAIN);
    const lines = runtime.listDisplayedBodies('window_cancelled')[0]!.split('\n');
    expect(lines.slice(5)).toEqual(['Also Lot 5, Lot 6: rain.']);
  });

  it('omits no cancelled range', async () => {
    const runtime = await announceWindow({ weather: scriptWindows([13, 20]) });
    await runtime.forceRefresh((hour) => (hour % 2 === 1 ? RAIN : {}));
    expect(runtime.listDisplayedBodies('window_cancelled')[0]).toContain(
      'Sat 1–2 PM, Sat 3–4 PM, Sat 5–6 PM, Sat 7–8 PM is off',
    );
  });
});

describe('a notification about one window', () => {
  it.each(LANGUAGES)('has at most 40 title and 100 body characters in %s', async (lang) => {
    const runtime = await announceWindow({ settings: { ...PRO, lang } });
    await runtime.forceRefresh(CONSTANT_RAIN);
    const notifications = [
      ...runtime.services.notifier.displayed,
      ...runtime.listScheduledMornings(),
    ];
    expect(notifications).toHaveLength(5);
    for (const { title, body } of notifications) {
      expect(title.length).toBeLessThanOrEqual(40);
      expect(body.length).toBeLessThanOrEqual(100);
    }
  });
});
