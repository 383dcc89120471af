import { test as base, expect, type Page } from '@playwright/test';

import type { Language } from '../src/domain/settings';
import { createTranslate, type MessageKey } from '../src/i18n/translate';

export interface AppOptions {
  isSunMode: boolean;
}

type Role = Parameters<Page['getByRole']>[0];
type Position = [x: number, y: number];

/** 08:24 on the fake phone's clock. */
const MORNING_TIME = '2027-01-09T11:24:00Z';

function createAppDriver(page: Page, lang: Language, isSunMode: boolean) {
  const t = createTranslate(lang);
  // The last match is the one in an open sheet, when the screen under it has one too.
  const getControl = (role: Role, name: string | RegExp) => page.getByRole(role, { name }).last();
  const pressControl = (role: Role, name: string | RegExp) => getControl(role, name).click();
  const pressButton = (key: MessageKey) => pressControl('button', t(key));
  const openTab = (key: MessageKey) =>
    page
      .getByRole('tablist')
      .getByRole('tab', { name: t(key) })
      .click();

  async function dragPointer(from: Position, to: Position) {
    await page.mouse.move(...from);
    await page.mouse.down();
    await page.mouse.move(...to, { steps: 40 });
    await page.mouse.up();
  }

  return {
    page,
    dragPointer,
    t,
    getControl,
    pressControl,
    pressButton,
    openTab,
    pressRadio: (key: MessageKey) => pressControl('radio', t(key)),
    fillInput: (key: MessageKey, text: string) => getControl('textbox', t(key)).fill(text),
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last(),

    async openScenario(scenario: string | null, time = MORNING_TIME) {
      const query = new URLSearchParams({
        time,
        ...(scenario && { scenario }),
        ...(isSunMode && { sun: '' }),
      });
      await page.goto(`/?${query}`);
      await page.getByRole('button').first().waitFor({ timeout: 60_000 });
    },

    async openFieldEditor(name: string) {
      await openTab('tabs.Fields');
      await pressControl('button', t('fields.menu', { name }));
      await pressButton('fields.edit');
    },

    async chooseFile(name: string, content: string) {
      const chooser = page.waitForEvent('filechooser');
      await pressButton('common.chooseFile');
      await (
        await chooser
      ).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(content) });
    },

    async downloadFile(startDownload: () => Promise<void>): Promise<Buffer> {
      const download = page.waitForEvent('download');
      await startDownload();
      return Buffer.concat(await (await (await download).createReadStream()).toArray());
    },

    /** `holdMs` of 500 or more is a long press. */
    async tapMap([x, y]: Position, holdMs = 0) {
      await getControl('button', t('map.zoomIn')).waitFor();
      await page.mouse.click(x, y, { delay: holdMs });
    },

    async dragSliderToEnd() {
      const { x, y, width } = (await page.getByRole('slider').boundingBox())!;
      await dragPointer([x + 5, y + 20], [x + width + 20, y + 20]);
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Every test fails on a console error or an uncaught exception. */
export const test = base.extend<AppOptions & { app: AppDriver }>({
  isSunMode: [false, { option: true }],
  app: async ({ page, locale, isSunMode }, runTest) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await runTest(createAppDriver(page, locale?.slice(0, 2) as Language, isSunMode));
    expect(errors).toEqual([]);
  },
});
