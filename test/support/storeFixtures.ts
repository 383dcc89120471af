import { createFaultyBackend, type FaultyBackend } from './faultyBackend';
import {
  buildEvaluatedForecast,
  buildField,
  START_TIME,
  type ForecastOptions,
} from './forecastBuilders';
import { createFakeServices } from '../../dev/fakes/services';
import type { Checkpoint } from '../../src/domain/field';
import { resolveProfile } from '../../src/domain/profiles';
import { createDayReport, createLogEntry, type LogEntry } from '../../src/domain/report';
import { resolveRules } from '../../src/domain/rules';
import { DAY_MS } from '../../src/domain/time';
import { readBackup, type Backup } from '../../src/files/backup';
import { collectBackup } from '../../src/store/backupActions';
import { createStores } from '../../src/store/createStores';
import { DEFAULT_FIELD_OPTIONS, type FieldDraft } from '../../src/store/fieldActions';
import backupJson from '../fixtures/format1/backup.json';
import storedData from '../fixtures/format1/storedData.json';

/** The records of the stored-data fixture. */
export const FIXTURE_BACKUP = backupJson as unknown as Backup;

/** Simulates an app start on `backend`, by default a fresh install. */
export async function openStores(backend = createFaultyBackend()) {
  const services = createFakeServices(backend);
  services.clock.fixedTime = START_TIME;
  const stores = createStores(services);
  const { settings, fields, profiles, checkpoints } = stores;
  for (const store of [settings, fields, profiles, checkpoints]) await store.loadState();
  return { backend, services, stores };
}

/** A Pro user's storage, with the fields "canada" and "orchard" and a record of every kind. */
export async function createFixtureBackend(): Promise<FaultyBackend> {
  const backend = createFaultyBackend();
  const { keyValueStorage, fileStorage } = createFakeServices(backend);
  for (const [key, document] of Object.entries(storedData.keys)) {
    await keyValueStorage.setItem(key, JSON.stringify(document));
  }
  for (const [path, document] of Object.entries(storedData.files)) {
    await fileStorage.writeText(path, JSON.stringify(document));
  }
  return backend;
}

export async function openFixtureStores() {
  return openStores(await createFixtureBackend());
}

/** The records that the app finds in `backend` after a restart. */
export async function loadSavedRecords(backend: FaultyBackend): Promise<Backup> {
  return collectBackup((await openStores(backend)).stores, FIXTURE_BACKUP.createdAt);
}

export async function loadFixtureRecords(): Promise<Backup> {
  return loadSavedRecords(await createFixtureBackend());
}

/** Replaces the text of the key or file `name`, and returns the new text. */
export function editDocument(
  { entries }: FaultyBackend,
  name: string,
  editText: (text: string) => string,
): string {
  const [key, text] = [...entries].find(([entryKey]) => entryKey.endsWith(`/${name}`))!;
  const editedText = editText(text);
  entries.set(key, editedText);
  return editedText;
}

export function readBackupContent(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return readBackup({ name: 'backup.json', sizeBytes: bytes.length, readBytes: async () => bytes });
}

export function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function buildFieldDraft(name: string): FieldDraft {
  return { ...DEFAULT_FIELD_OPTIONS, name, lat: 1, lon: 2, polygon: null };
}

export function buildCheckpoints(count: number): Checkpoint[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `checkpoint-${index}`,
    lat: index,
    lon: 0,
    label: null,
    createdAt: START_TIME,
  }));
}

export function buildDayReport(options: ForecastOptions = {}, field = buildField()) {
  const forecast = buildEvaluatedForecast(options, resolveRules(field, []));
  return createDayReport(field, resolveProfile(field.profileId, []), forecast, START_TIME / DAY_MS);
}

export function buildLogEntry(
  overrides: Partial<LogEntry> = {},
  report = buildDayReport(),
): LogEntry {
  const details = { id: 'new-entry', fieldId: 'north', sharedAt: START_TIME, note: null };
  return { ...createLogEntry(report, details), ...overrides };
}
