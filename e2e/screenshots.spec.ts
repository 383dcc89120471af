import { test, type AppDriver } from './fixtures';
import { createSampleFields } from '../dev/sampleFields';
import { formatFieldsAsGeoJson } from '../src/files/boundaries/formatFieldsAsGeoJson';
import type { MessageKey } from '../src/i18n/translate';

type Step = (app: AppDriver) => Promise<unknown>;

const ANIMATION_MS = 700;
const NIGHT_TIME = '2027-01-09T06:30:00Z';

const openTab =
  (key: MessageKey): Step =>
  (app) =>
    app.openTab(key);
const pressButton =
  (key: MessageKey): Step =>
  (app) =>
    app.pressButton(key);
const pressRadio =
  (key: MessageKey): Step =>
  (app) =>
    app.pressRadio(key);
const pressNamed =
  (name: string | RegExp): Step =>
  (app) =>
    app.pressControl('button', name);
const fillInput =
  (key: MessageKey, text: string): Step =>
  (app) =>
    app.fillInput(key, text);
const tapMap =
  (x: number, y: number, holdMs = 0): Step =>
  (app) =>
    app.tapMap([x, y], holdMs);
const reopenAtNight =
  (scenario: string): Step =>
  (app) =>
    app.openScenario(scenario, NIGHT_TIME);
const selectField = (name: string): Step[] => [
  pressNamed(/^North/),
  (app) => app.pressControl('radio', name),
];
const scrollDown =
  (distance: number): Step =>
  async ({ page }) => {
    await page.mouse.move(8, 400);
    await page.mouse.wheel(0, distance);
  };

const FORECAST = openTab('tabs.Forecast');
const MAP = openTab('tabs.Map');
const FIELDS = openTab('tabs.Fields');
const ALERTS = openTab('tabs.Alerts');
const SETTINGS = pressButton('settings.title');
const NEXT = pressButton('common.continue');
const EDITOR: Step = (app) => app.openFieldEditor('North');
const PROFILE = [EDITOR, pressButton('profile.title')];
const LOG = [ALERTS, pressRadio('alerts.views.log')];
const LOG_ENTRY = [...LOG, pressNamed('Azoxystrobin')];
const PAYWALL = [SETTINGS, pressButton('settings.getPro')];
const IMPORT = [FIELDS, pressButton('import.title')];

const openRedHour: Step = ({ page, t }) =>
  page
    .getByRole('button', { name: `, ${t('verdict.red')},` })
    .first()
    .click();
const enterReversedGusts: Step = (app) =>
  app
    .getControl('textbox', `${app.t('metrics.gust.label')}, ${app.t('profile.redAbove')}`)
    .fill('20');
const previewOwnBackup: Step = async (app) => {
  const backup = await app.downloadFile(() => app.pressButton('settings.backup'));
  await app.pressButton('restore.title');
  await app.chooseFile('backup.json', backup.toString());
};
const scrubToEnd: Step = (app) => app.dragSliderToEnd();

/** Each screenshot's scenario, and the steps that lead from its first screen to the state. */
const SCREENSHOTS: Record<string, [scenario: string, ...steps: Step[]]> = {
  'onboarding-welcome': ['fresh'],
  'onboarding-method': ['fresh', NEXT],
  'onboarding-location': ['fresh', NEXT, NEXT],
  'onboarding-pin': ['fresh', NEXT, NEXT, pressButton('location.useMine')],
  'onboarding-denied': ['fresh-denied', NEXT, NEXT, pressButton('location.useMine')],
  'onboarding-name': ['fresh', NEXT, NEXT, pressButton('location.useMine'), NEXT],
  now: ['free'],
  'now-offline': ['offline', reopenAtNight('offline')],
  'now-loading': ['loading'],
  'now-offline-no-cache': ['offline-no-cache'],
  'now-offline-week': ['offline-week'],
  'now-provider-failure': ['provider-failure'],
  'now-provider-failure-no-cache': ['provider-failure-no-cache'],
  'now-unavailable': ['all-models-missing'],
  'now-no-window': ['no-window'],
  'now-no-fields': ['no-fields'],
  'now-disk-full': ['disk-full'],
  'now-selector': ['contractor', pressNamed(/^North/)],
  'now-mapping': ['contractor', ...selectField('Pine stand')],
  'now-long-name': ['contractor', ...selectField('Lower river')],
  forecast: ['free', FORECAST],
  'forecast-backpack': ['contractor', ...selectField('Nursery'), FORECAST],
  'forecast-mapping': ['contractor', ...selectField('Pine stand'), FORECAST],
  'forecast-loading': ['loading', FORECAST],
  'forecast-offline': ['offline', FORECAST],
  'forecast-offline-week': ['offline-week', FORECAST],
  'forecast-model-missing': ['model-missing', FORECAST],
  'forecast-explanation': ['no-window', FORECAST, openRedHour],
  'forecast-explanation-night': ['free', reopenAtNight('free'), FORECAST, openRedHour],
  map: ['contractor', MAP],
  'map-point': ['free', MAP, tapMap(40, 330)],
  'map-free-limit': ['free', MAP, scrubToEnd],
  'map-offline': [
    'offline',
    MAP,
    pressButton('map.zoomOut'),
    pressButton('map.zoomOut'),
    tapMap(30, 340),
  ],
  'map-no-tiles': ['no-tiles', MAP, pressButton('map.fitAll')],
  'map-many-fields': [
    'many-fields',
    MAP,
    (app) => app.pressControl('switch', app.t('map.satellite')),
    pressButton('map.zoomOut'),
  ],
  fields: ['free', FIELDS],
  'fields-many': ['many-fields', FIELDS, fillInput('fields.search', 'er')],
  'fields-offline-no-cache': ['offline-no-cache', FIELDS],
  'fields-delete': [
    'free',
    FIELDS,
    (app) => app.pressControl('button', app.t('fields.menu', { name: 'Creek' })),
    pressButton('fields.delete'),
  ],
  planner: ['free', FIELDS, pressRadio('fields.views.planner'), pressRadio('time.tomorrow')],
  'planner-contractor': ['contractor', FIELDS, pressRadio('fields.views.planner')],
  editor: ['free', EDITOR],
  'editor-conditions': ['free', EDITOR, pressButton('conditions.labelLimits'), scrollDown(900)],
  'editor-errors': ['free', FIELDS, pressButton('fields.add'), pressButton('common.save')],
  'editor-discard': ['free', EDITOR, fillInput('editor.name', 'South'), pressButton('common.back')],
  'editor-boundary': ['free', EDITOR, pressButton('location.title')],
  'editor-coordinates': [
    'free',
    EDITOR,
    pressButton('location.title'),
    pressRadio('location.pin'),
    fillInput('location.coordinates', '133.5, 20.1'),
    pressButton('common.done'),
  ],
  profile: ['free', ...PROFILE],
  'profile-custom': [
    'free',
    ...PROFILE,
    pressButton('profile.create'),
    enterReversedGusts,
    pressButton('profile.save'),
  ],
  import: ['free', ...IMPORT],
  'import-error': ['free', ...IMPORT, (app) => app.chooseFile('notes.txt', 'text')],
  'import-preview': [
    'free',
    ...IMPORT,
    (app) => app.chooseFile('farm.geojson', formatFieldsAsGeoJson(createSampleFields(9).slice(3))),
  ],
  alerts: ['contractor', ALERTS],
  'alerts-denied': ['permissions-denied', ALERTS],
  'alerts-permission': ['permissions-denied', ALERTS, pressButton('permission.turnOn')],
  'alerts-settings': ['contractor', ALERTS, pressButton('alertSettings.title')],
  'alerts-settings-free': [
    'free',
    ALERTS,
    pressButton('alertSettings.title'),
    pressButton('alertSettings.fields'),
  ],
  report: ['free', FORECAST, pressButton('report.title')],
  log: ['contractor', ...LOG],
  'log-free': ['free', ...LOG],
  'log-lapsed': ['lapsed', ...LOG],
  'log-entry': ['contractor', ...LOG_ENTRY],
  'log-entry-application': ['contractor', ...LOG_ENTRY, scrollDown(760)],
  'log-application-form': ['contractor', ...LOG_ENTRY, pressButton('application.title')],
  paywall: ['free', FORECAST, pressNamed(/Pro$/)],
  'paywall-pending': ['store-pending', ...PAYWALL, pressNamed('US$')],
  'paywall-unavailable': ['store-unavailable', ...PAYWALL],
  settings: ['free', SETTINGS],
  'settings-data': ['contractor', SETTINGS, scrollDown(560)],
  'settings-rules': ['free', SETTINGS, pressButton('rules.title')],
  'settings-credits': ['free', SETTINGS, pressButton('credits.title')],
  'settings-privacy': ['free', SETTINGS, pressButton('privacy.title')],
  'settings-terms': ['free', SETTINGS, pressButton('terms.title')],
  'settings-restore': ['contractor', SETTINGS, previewOwnBackup],
  'newer-data': ['newer-data'],
};

for (const [name, [scenario, ...steps]] of Object.entries(SCREENSHOTS)) {
  test(name, async ({ app, page }, { project }) => {
    await app.openScenario(scenario);
    for (const runStep of steps) {
      await runStep(app);
      await page.waitForTimeout(ANIMATION_MS / 2);
    }
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
  });
}
