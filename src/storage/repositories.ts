import { z } from 'zod';

import { alertEventSchema, announcedHoursSchema } from './alertSchemas';
import { createDirectoryRepository } from './directoryRepository';
import { dayReportSchema, logEntrySchema } from './logSchemas';
import { createListParser, createRepository, type DataParser } from './repository';
import {
  checkpointSchema,
  customProfileSchema,
  fieldSchema,
  idSchema,
  settingsSchema,
} from './schemas';
import { createFileTextStorage, createKeyTextStorage } from './textStorage';
import { cachedForecastSchema, kpBinSchema, modelRunSchema } from './weatherSchemas';
import type { Services } from '../core/services';
import type { AlertState } from '../domain/alerts';
import { createDefaultSettings, type Settings } from '../domain/settings';

const objectSchema = z.record(z.string(), z.unknown()).default({});

function parseObject(data: unknown, rejected: unknown[]): Record<string, unknown> {
  const result = objectSchema.safeParse(data);
  if (!result.success) rejected.push(data);
  return result.data ?? {};
}

/** Each setting is a record: an invalid or absent one takes its default. */
function createSettingsParser(defaultSettings: Settings): DataParser<Settings> {
  const partialSchema = z.strictObject(settingsSchema.shape).partial();
  return (data, rejected) => {
    const settings = { ...defaultSettings };
    for (const [key, value] of Object.entries(parseObject(data, rejected))) {
      const result = partialSchema.safeParse({ [key]: value });
      if (result.success) Object.assign(settings, result.data);
      else rejected.push({ [key]: value });
    }
    return settings;
  };
}

function parseAlertState(data: unknown, rejected: unknown[]): AlertState {
  const { announced, history, scheduledMornings, undeliveredIds, ...unknownProperties } =
    parseObject(data, rejected);
  if (Object.keys(unknownProperties).length > 0) rejected.push(unknownProperties);
  const parseEvents = createListParser(alertEventSchema);
  return {
    announced: createListParser(announcedHoursSchema)(announced, rejected),
    history: parseEvents(history, rejected),
    scheduledMornings: parseEvents(scheduledMornings, rejected),
    undeliveredIds: createListParser(idSchema)(undeliveredIds, rejected),
  };
}

/** Android caps key-value storage at 6 MB and a value at 2 MB, so whatever grows is a file. */
export function createRepositories({ keyValueStorage, fileStorage, deviceLocale }: Services) {
  const openKey = (key: string) => createKeyTextStorage(keyValueStorage, key);
  const openFile = (path: string) => createFileTextStorage(fileStorage, path);
  const defaultSettings = createDefaultSettings(deviceLocale.getPreferences());
  return {
    settings: createRepository(openKey('settings'), createSettingsParser(defaultSettings)),
    profiles: createRepository(openKey('profiles'), createListParser(customProfileSchema)),
    checkpoints: createRepository(openKey('checkpoints'), createListParser(checkpointSchema)),
    kpBins: createRepository(openKey('kpBins'), createListParser(kpBinSchema)),
    modelRuns: createRepository(openKey('modelRuns'), createListParser(modelRunSchema)),
    fields: createRepository(openFile('fields.json'), createListParser(fieldSchema)),
    alerts: createRepository(openFile('alerts.json'), parseAlertState),
    log: createRepository(openFile('log.json'), createListParser(logEntrySchema)),
    snapshots: createDirectoryRepository(fileStorage, 'snapshots', dayReportSchema),
    forecasts: createDirectoryRepository(fileStorage, 'forecasts', cachedForecastSchema),
  };
}
