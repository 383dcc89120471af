import { expect } from '@playwright/test';

import { test } from '../fixtures';

test.describe('the time-lapse', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('no-tiles');
    await app.openTab('tabs.Map');
  });

  test('stops at +72 h when the slider is dragged past its end', async ({ app, page }) => {
    await app.dragSliderToEnd();

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '72');
  });

  test('advances while it plays', async ({ app }) => {
    await app.pressButton('map.play');

    await expect(app.getText(/^Today, \d+:00 PM$/)).toBeVisible();
  });

  test('shows the wind at a tapped point', async ({ app, page }) => {
    await app.tapMap([40, 330]);

    await expect(page.getByRole('dialog')).toContainText(/Wind \d+.*gusts \d+.*Save as field/);
  });

  test('moves its markers with a drag', async ({ app }) => {
    const getMarkerX = async () => (await app.getControl('button', 'North, ').boundingBox())?.x;
    const initialX = (await getMarkerX())!;

    await app.dragPointer([60, 420], [180, 420]);

    await expect.poll(getMarkerX).toBeGreaterThan(initialX + 60);
  });
});

test.describe('a checkpoint added by a long press', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('contractor');
    await app.openTab('tabs.Map');
    await app.tapMap([50, 400], 900);
    await app.getControl('button', 'Checkpoint 4').waitFor();
    await app.tapMap([50, 400]);
  });

  test('can be labelled', async ({ app }) => {
    await app.pressButton('map.rename');
    await app.fillInput('map.checkpointLabel', 'Beehives');
    await app.pressButton('common.save');

    await expect(app.getControl('button', 'Beehives, ')).toBeVisible();
  });

  test('can be deleted', async ({ app }) => {
    await app.pressButton('common.delete');

    await expect(app.getControl('button', 'Checkpoint 4')).toBeHidden();
  });
});

test.describe('a drawn boundary', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('free');
    await app.openFieldEditor('North');
    await app.pressButton('location.title');
    await app.pressButton('location.clear');
    await app.tapMap([80, 330]);
    await app.tapMap([200, 330]);
    await app.tapMap([200, 450]);
  });

  test('is saved with its area', async ({ app }) => {
    const areaText = (await app.getText('3 corners').innerText()).split(' · ')[1]!;

    await app.pressButton('common.done');
    await app.pressButton('common.save');

    await expect(app.getControl('button', 'North Active')).toContainText(areaText);
  });

  test('changes its area when a corner is dragged, until that is undone', async ({ app }) => {
    const summary = app.getText('3 corners');
    const initialText = await summary.innerText();

    await app.dragPointer([200, 450], [200, 620]);
    await expect(summary).not.toHaveText(initialText);

    await app.pressButton('location.undo');
    await expect(summary).toHaveText(initialText);
  });
});
