import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/services';
import { createSampleFields } from '../../dev/sampleFields';
import { formatFieldsAsGeoJson } from '../../src/files/boundaries/formatFieldsAsGeoJson';
import {
  findControl,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  startApp,
} from '../support/renderApp';
import { CREEK, NORTH } from '../support/testServices';

// The text decoder takes Node's Buffer as proof of a full TextDecoder, so it is loaded as on a phone.
beforeAll(() => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
});

async function chooseFile({ filePicker }: FakeServices, text: string) {
  const bytes = new TextEncoder().encode(text);
  filePicker.file = { name: 'farm.json', sizeBytes: bytes.length, readBytes: async () => bytes };
  await pressButtons('Choose a file');
}

describe('the boundary import', () => {
  const FARM = createSampleFields(3);

  async function importText(text: string) {
    const app = await renderApp({ fields: FARM.slice(0, 1) });
    await openTab('Fields');
    await pressButtons('Import boundaries');
    await chooseFile(app.services, text);
    return app;
  }

  it('starts with a shape that is already a field unticked', async () => {
    await importText(formatFieldsAsGeoJson(FARM));

    expect(await findControl('checkbox', /^North .*already a field/)).not.toBeChecked();
  });

  it('adds the ticked shapes with the chosen method', async () => {
    const { stores } = await importText(formatFieldsAsGeoJson(FARM));

    await pressControl('checkbox', 'Creek');
    await pressButtons('Method');
    await pressControl('radio', 'Backpack');
    await pressButtons('Add 1 field');

    expect(stores.fields.getState().slice(1)).toMatchObject([
      { name: 'Ridge', methodId: 'backpack' },
    ]);
  });

  it('asks before a changed selection is left', async () => {
    await importText(formatFieldsAsGeoJson(FARM));

    await pressControl('checkbox', 'Creek');
    await pressButtons('Back');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  it('names the cause of a refusal', async () => {
    await importText('name;area');

    expect(await screen.findByText(/^This is not a boundary file/)).toBeVisible();
  });
});

describe('a backup', () => {
  it('is restored during onboarding', async () => {
    const { services, closeApp } = await renderApp({ fields: [NORTH, CREEK] });
    await pressButtons('Settings', 'Save a backup');
    closeApp();
    const newServices = createFakeServices();
    const { stores } = await startApp(newServices);

    await pressButtons('Restore a backup');
    await chooseFile(newServices, services.sharing.sharedFiles[0]!.text);
    await pressButtons('Restore');

    expect(stores.fields.getState()).toEqual([NORTH, CREEK]);
    expect(await findControl('tab', 'Now')).toBeSelected();
  });

  it('from a newer version is refused with the cause', async () => {
    const { services } = await renderApp();

    await pressButtons('Settings', 'Restore a backup');
    await chooseFile(services, '{"type":"amaina-backup","formatVersion":99}');

    expect(screen.getByText(/from a newer Amaina/)).toBeVisible();
  });
});

it('returns to onboarding after all data is erased', async () => {
  await renderApp();

  await pressButtons('Settings', 'Erase all data', 'Erase everything');

  expect(await screen.findByText('Welcome to Amaina')).toBeVisible();
});
