import { expect } from '@playwright/test';

import { test } from '../fixtures';

test('a field saved in onboarding still has its verdict after a reload', async ({ app, page }) => {
  await app.openScenario(null);
  await app.pressButton('common.continue');
  await app.pressRadio('methods.boom.name');
  await app.pressButton('common.continue');
  await app.pressButton('location.useMine');
  await app.pressButton('common.continue');
  await app.fillInput('editor.name', 'North');
  await app.pressButton('onboarding.finish');
  await expect(app.getText(/^Suitable$/)).toBeVisible();

  await page.reload();

  await expect(app.getControl('button', 'North Ground boom')).toBeVisible();
  await expect(app.getText(/^Suitable$/)).toBeVisible();
});

test('a tap on the map places the pin when location is denied', async ({ app }) => {
  await app.openScenario('fresh-denied');
  await app.pressButton('common.continue');
  await app.pressButton('common.continue');
  await app.pressButton('location.useMine');

  await app.tapMap([150, 560]);

  await expect(app.getControl('textbox', 'Coordinates')).toHaveValue(/^-?\d+\.\d+, -?\d+\.\d+$/);
});
