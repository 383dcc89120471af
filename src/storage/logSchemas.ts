import { z } from 'zod';

import { modelAgreementSchema } from './alertSchemas';
import {
  clockTimeSchema,
  coordinatesSchema,
  fieldConditionsSchema,
  idSchema,
  limitsSchema,
  localDaySchema,
  nameSchema,
  timeRangeSchema,
  timeSchema,
  timeZoneSchema,
} from './schemas';
import { COMPASS_POINTS } from '../domain/compass';
import { MODEL_IDS, type ForecastHour } from '../domain/forecast';
import { METHOD_IDS } from '../domain/methods';
import { PRESET_IDS } from '../domain/profiles';
import type { DayReport, LogEntry } from '../domain/report';
import { METRICS, REASONS, VERDICT_COLORS, type HourVerdict } from '../domain/verdict';

const valueSchema = z.number().nullable();

const forecastHourSchema = z.object({
  time: timeSchema,
  localDay: localDaySchema,
  localMinute: z.int(),
  wind10: valueSchema,
  wind120: valueSchema,
  gust: valueSchema,
  dirDeg: valueSchema,
  t2: valueSchema,
  t80: valueSchema,
  rh: valueSchema,
  rainMm: valueSchema,
  rainProb: valueSchema,
  cloudPct: valueSchema,
  radiationWm2: valueSchema,
  deltaT: valueSchema,
  heatIndex: valueSchema,
  inversionStrength: valueSchema,
  hasInversion: z.boolean(),
  sunElevationDeg: z.number(),
  kp: valueSchema,
  modelsUsed: z.array(z.enum(MODEL_IDS)),
  modelDirsDeg: z.array(z.number()),
}) satisfies z.ZodType<ForecastHour>;

const hourVerdictSchema = z.object({
  time: timeSchema,
  color: z.enum(VERDICT_COLORS),
  breaches: z.array(
    z.object({
      reason: z.enum(REASONS),
      color: z.enum(['amber', 'red']),
      metric: z.enum(METRICS),
      value: valueSchema,
      limit: valueSchema,
      hoursAhead: z.int().optional(),
    }),
  ),
}) satisfies z.ZodType<HourVerdict>;

export const dayReportSchema: z.ZodType<DayReport> = coordinatesSchema.extend({
  fieldName: nameSchema,
  profile: z.union([
    z.object({ preset: z.enum(PRESET_IDS) }),
    z.object({ preset: z.literal('custom'), name: nameSchema }),
  ]),
  rules: z.object({
    methodId: z.enum(METHOD_IDS),
    limits: limitsSchema,
    conditions: fieldConditionsSchema,
  }),
  zone: timeZoneSchema,
  localDay: localDaySchema,
  fetchedAt: timeSchema,
  windows: z.array(timeRangeSchema.extend(modelAgreementSchema.shape)),
  rows: z.array(z.object({ hour: forecastHourSchema, verdict: hourVerdictSchema })),
});

export const logEntrySchema = z.object({
  id: idSchema,
  fieldId: idSchema,
  fieldName: nameSchema,
  methodId: z.enum(METHOD_IDS),
  zone: timeZoneSchema,
  localDay: localDaySchema,
  windows: z.array(timeRangeSchema),
  sharedAt: timeSchema,
  note: z.string().nullable(),
  // Every key is optional, so only a strict object detects a corrupt one.
  application: z
    .strictObject({
      product: z.string(),
      rate: z.string(),
      areaHa: z.number(),
      operator: z.string(),
      startTime: clockTimeSchema,
      endTime: clockTimeSchema,
      windKmh: z.number(),
      windFrom: z.enum(COMPASS_POINTS),
      tempC: z.number(),
      rhPct: z.number().min(0).max(100),
    })
    .partial(),
}) satisfies z.ZodType<LogEntry>;
