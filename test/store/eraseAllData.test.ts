import { createFakeServices } from '../../dev/fakes/services';
import { createRuntime } from '../../src/runtime/createRuntime';
import { addLogEntry } from '../../src/store/logActions';
import { killAtEachWrite, type FaultyBackend } from '../support/faultyBackend';
import {
  buildDayReport,
  buildLogEntry,
  createFixtureBackend,
  editDocument,
  openStores,
} from '../support/storeFixtures';

const USER_DATA = /Cañada|Orchard|Creek|North|Gate|Low-drift|Azoxystrobin|-33\.8/;

async function eraseAllData(backend: FaultyBackend): Promise<void> {
  const runtime = createRuntime(createFakeServices(backend));
  await runtime.loadStores();
  await runtime.eraseAllData();
  runtime.queryClient.clear();
}

it('leaves no name or location in storage', async () => {
  const backend = await createFixtureBackend();
  await eraseAllData(backend);
  expect(backend.getStoredText()).not.toMatch(USER_DATA);
});

it.each(['fields.json', 'log.json', 'alerts.json', 'profiles', 'checkpoints'])(
  'erases the quarantine of %s',
  async (documentName) => {
    const backend = await createFixtureBackend();
    editDocument(backend, documentName, (text) => text.slice(0, -1));
    await eraseAllData(backend);
    expect(backend.getStoredText()).not.toMatch(USER_DATA);
  },
);

it('erases the files that an interrupted save left', async () => {
  const results = await killAtEachWrite(await createFixtureBackend(), async (backend) =>
    addLogEntry((await openStores(backend)).stores, buildLogEntry(), buildDayReport()),
  );
  for (const result of results) {
    await eraseAllData(result);
    expect([...result.entries.keys()].join()).not.toMatch(/snapshots|\.tmp/);
  }
});

it('resets every setting except the tier', async () => {
  const backend = await createFixtureBackend();
  await eraseAllData(backend);
  const { settings } = (await openStores(backend)).stores;
  expect(settings.getState()).toEqual({
    ...settings.getInitialState(),
    isPro: true,
    proCheckedAt: expect.any(Number),
  });
});
