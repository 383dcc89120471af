import { expect } from '@playwright/test';

import { test } from '../fixtures';

test.describe('the explanation sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('free');
    await app.openTab('tabs.Forecast');
    await app.pressControl('button', /^9 AM/);
    await app.getControl('button', 'Close').hover();
  });

  test('closes with its button', async ({ app }) => {
    await app.pressButton('common.close');

    await expect(app.getText('Models used')).toBeHidden();
  });

  test('opens for another hour after the backdrop has closed it', async ({ app, page }) => {
    await page.mouse.click(200, 30);
    await expect(app.getText('Models used')).toBeHidden();

    await app.pressControl('button', /^10 AM/);

    await expect(app.getText('Today, 10:00 AM → 11:00 AM')).toBeInViewport();
  });
});

test('a confirmation that replaces a menu sheet deletes the field', async ({ app }) => {
  await app.openScenario('free');
  await app.openTab('tabs.Fields');

  await app.pressControl('button', 'Options for Creek');
  await app.pressButton('fields.delete');
  await app.pressControl('button', /^Delete$/);

  await expect(app.getText(/^3 fields/)).toBeVisible();
});
