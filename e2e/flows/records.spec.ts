import { expect } from '@playwright/test';

import { test } from '../fixtures';

const PNG_WIDTH_OFFSET = 16;

test('a shared report is a PNG and enters the log of a new subscriber', async ({ app }) => {
  await app.openScenario('free');
  await app.openTab('tabs.Forecast');
  await app.pressControl('button', /Pro$/);
  await app.pressControl('button', 'Subscribe');
  await app.pressButton('report.title');

  const image = await app.downloadFile(() => app.pressControl('button', 'WhatsApp'));
  await app.pressButton('common.back');
  await app.openTab('tabs.Alerts');
  await app.pressRadio('alerts.views.log');

  expect(image.subarray(1, 4).toString()).toBe('PNG');
  await expect(app.getText('Tuesday, January 12, 2027')).toBeVisible();
});

test('a shared report is 1080 pixels wide although its preview is scaled', async ({ app }) => {
  await app.openScenario('free');
  await app.openTab('tabs.Forecast');
  await app.pressButton('report.title');

  const image = await app.downloadFile(() => app.pressControl('button', 'WhatsApp'));

  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});

test('the log exports as CSV with its application record', async ({ app }) => {
  await app.openScenario('contractor');
  await app.openTab('tabs.Alerts');
  await app.pressRadio('alerts.views.log');

  const csv = await app.downloadFile(() => app.pressButton('log.export'));

  expect(csv.toString()).toContain('Azoxystrobin 25 SC');
});

test('exported fields import into an app that has none', async ({ app }) => {
  await app.openScenario('free');
  await app.pressButton('settings.title');
  const geoJson = await app.downloadFile(() => app.pressButton('settings.exportFields'));

  await app.openScenario('no-fields');
  await app.pressButton('import.title');
  await app.chooseFile('fields.geojson', geoJson.toString());
  await app.pressControl('button', 'Add 4 fields');
  await app.openTab('tabs.Fields');

  await expect(app.getText('4 fields · 178 ha')).toBeVisible();
});

test('a backup restores on a fresh install', async ({ app }) => {
  await app.openScenario('contractor');
  await app.pressButton('settings.title');
  const backup = await app.downloadFile(() => app.pressButton('settings.backup'));

  await app.openScenario('fresh');
  await app.pressButton('restore.title');
  await app.chooseFile('backup.json', backup.toString());
  await app.pressControl('button', /^Restore$/);
  await app.openTab('tabs.Fields');

  await expect(app.getText(/^12 fields/)).toBeVisible();
});
