import { z } from 'zod';

import type { PickedFile } from '../core/device';
import { mapInTimeSlices } from '../core/tasks';
import type { AlertEvent } from '../domain/alerts';
import type { Checkpoint, Field } from '../domain/field';
import type { CustomProfile } from '../domain/profiles';
import type { LogRecord } from '../domain/report';
import type { Settings } from '../domain/settings';
import { alertEventSchema } from '../storage/alertSchemas';
import { FORMAT_VERSION, parseJson } from '../storage/document';
import { dayReportSchema, logEntrySchema } from '../storage/logSchemas';
import {
  checkpointSchema,
  customProfileSchema,
  fieldSchema,
  settingsSchema,
  timeSchema,
} from '../storage/schemas';

export interface Backup {
  createdAt: number;
  settings: Omit<Settings, 'isPro' | 'proCheckedAt' | 'hasCompletedOnboarding'>;
  fields: Field[];
  profiles: CustomProfile[];
  checkpoints: Checkpoint[];
  history: AlertEvent[];
  log: LogRecord[];
}

export type BackupError = 'not_backup' | 'damaged' | 'newer_version' | 'too_large';
export type BackupResult = { backup: Backup } | { error: BackupError };

export const MAX_BACKUP_MB = 150;
const FILE_TYPE = 'amaina-backup';

const headerSchema = z.object({ type: z.literal(FILE_TYPE), formatVersion: z.int().positive() });
// Parsing strips the omitted keys, so the tier is neither written nor read.
export const backupSettingsSchema = settingsSchema.omit({
  isPro: true,
  proCheckedAt: true,
  hasCompletedOnboarding: true,
});
const logRecordSchema = logEntrySchema.extend({ snapshot: dayReportSchema.nullable() });
const contentSchema = z.object({
  createdAt: timeSchema,
  settings: backupSettingsSchema,
  fields: z.array(fieldSchema),
  profiles: z.array(customProfileSchema),
  checkpoints: z.array(checkpointSchema),
  history: z.array(alertEventSchema),
  log: z.array(z.unknown()),
});

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ type: FILE_TYPE, formatVersion: FORMAT_VERSION, ...backup });
}

/** Validates the whole of `file`: one invalid record makes it `damaged`. */
export async function readBackup(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_MB * 1024 * 1024) return { error: 'too_large' };

  // Unlike TextDecoder, this also reads the UTF-16 that some Windows editors save.
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  const text = legacyHookDecode(await file.readBytes());
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) return { error: text.includes(FILE_TYPE) ? 'damaged' : 'not_backup' };
  if (header.formatVersion > FORMAT_VERSION) return { error: 'newer_version' };

  const content = contentSchema.safeParse(json).data;
  if (!content) return { error: 'damaged' };
  const log = await mapInTimeSlices(
    content.log,
    (record) => logRecordSchema.safeParse(record).data,
  );
  return log.every((record) => record !== undefined)
    ? { backup: { ...content, log } }
    : { error: 'damaged' };
}
