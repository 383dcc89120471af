import { z } from 'zod';

import { idSchema, nameSchema, timeRangeSchema, timeSchema, timeZoneSchema } from './schemas';
import { ALERT_TYPES, type AlertEvent, type AnnouncedHours } from '../domain/alerts';
import { REASONS } from '../domain/verdict';

export const modelAgreementSchema = z.object({ agreeingCount: z.int(), modelCount: z.int() });

const alertItemSchema = z.object({
  fieldId: idSchema.nullable(),
  fieldName: nameSchema,
  zone: timeZoneSchema,
  windows: z.array(
    timeRangeSchema.extend({
      isCancelled: z.boolean(),
      agreement: modelAgreementSchema.nullable(),
    }),
  ),
  cancelledRanges: z.array(timeRangeSchema),
  reasons: z.array(z.enum(REASONS)),
  fetchedAt: timeSchema.nullable(),
  isIncomplete: z.boolean(),
});

export const alertEventSchema = z.object({
  id: idSchema,
  type: z.enum(ALERT_TYPES),
  createdAt: timeSchema,
  items: z.array(alertItemSchema).min(1),
  isRead: z.boolean(),
}) satisfies z.ZodType<AlertEvent>;

export const announcedHoursSchema = z.object({
  fieldId: idSchema,
  fingerprint: z.string(),
  ranges: z.array(timeRangeSchema),
}) satisfies z.ZodType<AnnouncedHours>;
