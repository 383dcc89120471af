import { z } from 'zod';

import { COMPASS_POINTS } from '../../domain/compass';
import type { ApplicationRecord } from '../../domain/report';
import type { I18n } from '../../i18n/createI18n';
import {
  createQuantitySchema,
  formatInput,
  HUMIDITY_INPUT,
  TEMPERATURE_INPUT,
  WIND_INPUT,
  type QuantityInput,
} from '../forms/inputSchemas';

const MAX_TEXT_LENGTH = 120;
const AREA_INPUT: QuantityInput = { quantity: 'area', min: 0, max: 100_000 };

export function createApplicationSchema(i18n: I18n, stored: ApplicationRecord) {
  const textSchema = z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, i18n.t('validation.tooLong', { max: MAX_TEXT_LENGTH }))
    .transform((text) => text || undefined);
  return z
    .object({
      product: textSchema,
      rate: textSchema,
      areaHa: createQuantitySchema(i18n, AREA_INPUT, stored.areaHa),
      operator: textSchema,
      hasTimes: z.boolean(),
      startTime: z.string(),
      endTime: z.string(),
      windKmh: createQuantitySchema(i18n, WIND_INPUT, stored.windKmh),
      windFrom: z.enum(COMPASS_POINTS).nullable(),
      tempC: createQuantitySchema(i18n, TEMPERATURE_INPUT, stored.tempC),
      rhPct: createQuantitySchema(i18n, HUMIDITY_INPUT, stored.rhPct),
    })
    .refine(({ hasTimes, startTime, endTime }) => !hasTimes || startTime !== endTime, {
      path: ['endTime'],
      error: i18n.t('validation.differentTimes'),
    })
    .transform(({ hasTimes, startTime, endTime, windFrom, ...values }): ApplicationRecord => ({
      ...values,
      ...(hasTimes && { startTime, endTime }),
      windFrom: windFrom ?? undefined,
    }));
}

export type ApplicationValues = z.input<ReturnType<typeof createApplicationSchema>>;

export function createApplicationValues(i18n: I18n, record: ApplicationRecord): ApplicationValues {
  return {
    product: record.product ?? '',
    rate: record.rate ?? '',
    areaHa: formatInput(i18n, AREA_INPUT, record.areaHa),
    operator: record.operator ?? '',
    hasTimes: record.startTime !== undefined,
    startTime: record.startTime ?? '08:00',
    endTime: record.endTime ?? '10:00',
    windKmh: formatInput(i18n, WIND_INPUT, record.windKmh),
    windFrom: record.windFrom ?? null,
    tempC: formatInput(i18n, TEMPERATURE_INPUT, record.tempC),
    rhPct: formatInput(i18n, HUMIDITY_INPUT, record.rhPct),
  };
}
