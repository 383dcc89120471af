import type { Field } from '../../src/domain/field';
import type { Stores } from '../../src/store/createStores';
import {
  addFields,
  copyConditions,
  deleteField,
  setMorningField,
  updateField,
} from '../../src/store/fieldActions';
import { updateSettings } from '../../src/store/settingsActions';
import { buildField } from '../support/forecastBuilders';
import { buildFieldDraft, listIds, loadSavedRecords, openStores } from '../support/storeFixtures';

/** Stores with the fields A, B and C, whose ids equal their names. */
async function openWithFields(morningIds: string[], { isPro = true } = {}) {
  const app = await openStores();
  await updateSettings(app.stores, { isPro });
  await app.stores.fields.updateState(() =>
    ['A', 'B', 'C'].map((id) => buildField({ id, name: id, inMorning: morningIds.includes(id) })),
  );
  return app;
}

function listMorningNames(stores: Stores): string[] {
  return stores.fields.getState().flatMap((field) => (field.inMorning ? field.name : []));
}

describe('addFields', () => {
  it('saves each draft under its own id', async () => {
    const { backend, stores, services } = await openStores();
    const drafts = ['A', 'B'].map(buildFieldDraft);
    await addFields(stores, services, drafts);
    const { fields } = await loadSavedRecords(backend);
    expect(fields).toMatchObject(drafts);
    expect(new Set(listIds(fields)).size).toBe(2);
  });

  it('activates the first new field and completes onboarding', async () => {
    const { stores, services } = await openWithFields(['A']);
    await addFields(stores, services, ['D', 'E'].map(buildFieldDraft));
    expect(stores.settings.getState()).toMatchObject({
      activeFieldId: stores.fields.getState()[3]!.id,
      hasCompletedOnboarding: true,
    });
  });

  it('puts only the first field in the morning notice, with concurrent calls too', async () => {
    const { stores, services } = await openStores();
    await Promise.all([
      addFields(stores, services, ['A', 'B'].map(buildFieldDraft)),
      addFields(stores, services, [buildFieldDraft('C')]),
    ]);
    expect(listMorningNames(stores)).toEqual(['A']);
  });

  it('resolves when only the activation fails to save, so that a retry adds no duplicate', async () => {
    const { backend, stores, services } = await openStores();
    backend.shouldFailWrite = (key) => key.endsWith('settings');
    await expect(addFields(stores, services, [buildFieldDraft('A')])).resolves.toBeUndefined();
  });
});

describe('updateField', () => {
  it('changes only the given properties of that field', async () => {
    const { stores } = await openWithFields(['B']);
    const [first, second, third] = stores.fields.getState();
    await updateField(stores, 'B', { name: 'Renamed' });
    expect(stores.fields.getState()).toEqual([first, { ...second, name: 'Renamed' }, third]);
  });

  it('does not bring back a deleted field', async () => {
    const { stores } = await openWithFields(['A']);
    await deleteField(stores, 'B');
    await updateField(stores, 'B', buildFieldDraft('B'));
    expect(listIds(stores.fields.getState())).toEqual(['A', 'C']);
  });
});

describe('deleteField', () => {
  it.each([
    ['passes the morning notice to the first field when it had no other', ['B'], ['A']],
    ['adds no field to a morning notice that still has one', ['B', 'C'], ['C']],
    ['leaves a morning notice empty that the user emptied', [], []],
  ])('%s', async (_, morningIds, expectedNames) => {
    const { stores } = await openWithFields(morningIds);
    await deleteField(stores, 'B');
    expect(listMorningNames(stores)).toEqual(expectedNames);
  });
});

describe('copyConditions', () => {
  const source = buildField({ conditions: { rainfastHours: 4 } });
  const getConditions = (field: Field) => field.conditions;

  it('replaces the conditions of the targets only', async () => {
    const { stores } = await openWithFields([]);
    await updateField(stores, 'B', { conditions: { jobHours: 2 } });
    await copyConditions(stores, source, ['B']);
    expect(stores.fields.getState().map(getConditions)).toEqual([{}, source.conditions, {}]);
  });

  it('does not give spray conditions to a mapping field', async () => {
    const { stores } = await openWithFields([]);
    await updateField(stores, 'B', { methodId: 'drone_mapping' });
    await copyConditions(stores, source, ['B', 'C']);
    expect(stores.fields.getState().map(getConditions)).toEqual([{}, {}, source.conditions]);
  });
});

describe('setMorningField', () => {
  it('adds and removes fields with Pro', async () => {
    const { stores } = await openWithFields(['A', 'B']);
    await setMorningField(stores, 'C', true);
    await setMorningField(stores, 'A', false);
    expect(listMorningNames(stores)).toEqual(['B', 'C']);
  });

  it('replaces the field on the free tier', async () => {
    const { stores } = await openWithFields(['A'], { isPro: false });
    await setMorningField(stores, 'C', true);
    expect(listMorningNames(stores)).toEqual(['C']);
  });

  it('keeps the hidden Pro choices when the selected field is tapped after a lapse', async () => {
    const { stores } = await openWithFields(['A', 'B', 'C'], { isPro: false });
    await setMorningField(stores, 'A', false);
    expect(listMorningNames(stores)).toEqual(['A', 'B', 'C']);
  });
});
