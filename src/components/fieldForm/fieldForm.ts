import { useController, type FieldPath } from 'react-hook-form';
import { z } from 'zod';

import { COMPASS_POINTS } from '../../domain/compass';
import type { FieldConditions, FieldGeometry, LabelLimits, WorkingHours } from '../../domain/field';
import { METHOD_IDS } from '../../domain/methods';
import type { I18n } from '../../i18n/createI18n';
import type { FieldDraft } from '../../store/fieldActions';
import {
  createNameSchema,
  createQuantitySchema,
  formatInput,
  HUMIDITY_INPUT,
  TEMPERATURE_INPUT,
  WIND_INPUT,
} from '../forms/inputSchemas';

const MAX_WIND_INPUT = { ...WIND_INPUT, min: 1 };

function createLabelLimitsSchema(i18n: I18n, stored: LabelLimits) {
  return z
    .object({
      maxWindKmh: createQuantitySchema(i18n, MAX_WIND_INPUT, stored.maxWindKmh),
      minTempC: createQuantitySchema(i18n, TEMPERATURE_INPUT, stored.minTempC),
      maxTempC: createQuantitySchema(i18n, TEMPERATURE_INPUT, stored.maxTempC),
      minRhPct: createQuantitySchema(i18n, HUMIDITY_INPUT, stored.minRhPct),
    })
    .refine(({ minTempC = -Infinity, maxTempC = Infinity }) => minTempC < maxTempC, {
      path: ['maxTempC'],
      error: i18n.t('validation.aboveMinimum'),
    });
}

export function createFieldFormSchema(i18n: I18n, { labelLimits = {} }: FieldConditions) {
  const { t } = i18n;
  return z.object({
    name: createNameSchema(i18n),
    geometry: z
      .custom<FieldGeometry | null>()
      .pipe(z.custom<FieldGeometry>(Boolean, t('validation.locationRequired'))),
    methodId: z.enum(METHOD_IDS),
    profileId: z.string(),
    painted: z.boolean(),
    sensitiveDirections: z.array(z.enum(COMPASS_POINTS)),
    rainfastHours: z.number().nullable(),
    labelLimits: createLabelLimitsSchema(i18n, labelLimits),
    workingHours: z
      .custom<WorkingHours | null>()
      .refine(
        (hours) => hours === null || hours === 'daylight' || hours.from !== hours.to,
        t('validation.differentTimes'),
      ),
    jobHours: z.number().nullable(),
    /** The other fields that receive these conditions on save. */
    copyTargetIds: z.array(z.string()),
  });
}

export type FieldFormValues = z.input<ReturnType<typeof createFieldFormSchema>>;
export type ValidFieldValues = z.output<ReturnType<typeof createFieldFormSchema>>;

export function createFieldFormValues(
  i18n: I18n,
  field: Omit<FieldDraft, keyof FieldGeometry>,
  geometry: FieldGeometry | null,
): FieldFormValues {
  const {
    sensitiveDirections = [],
    rainfastHours = null,
    labelLimits = {},
    workingHours = null,
    jobHours = null,
  } = field.conditions;
  return {
    name: field.name,
    geometry: geometry && { lat: geometry.lat, lon: geometry.lon, polygon: geometry.polygon },
    methodId: field.methodId,
    profileId: field.profileId,
    painted: field.painted,
    sensitiveDirections,
    rainfastHours,
    labelLimits: {
      maxWindKmh: formatInput(i18n, MAX_WIND_INPUT, labelLimits.maxWindKmh),
      minTempC: formatInput(i18n, TEMPERATURE_INPUT, labelLimits.minTempC),
      maxTempC: formatInput(i18n, TEMPERATURE_INPUT, labelLimits.maxTempC),
      minRhPct: formatInput(i18n, HUMIDITY_INPUT, labelLimits.minRhPct),
    },
    workingHours,
    jobHours,
    copyTargetIds: [],
  };
}

/** Spray-only conditions are kept under the mapping method, so that switching back restores them. */
export function convertToConditions(
  values: Omit<ValidFieldValues, 'name' | 'geometry'>,
): FieldConditions {
  const conditions: FieldConditions = {};
  if (values.sensitiveDirections.length > 0)
    conditions.sensitiveDirections = values.sensitiveDirections;
  if (values.rainfastHours) conditions.rainfastHours = values.rainfastHours;
  if (Object.values(values.labelLimits).some((limit) => limit !== undefined))
    conditions.labelLimits = values.labelLimits;
  if (values.workingHours) conditions.workingHours = values.workingHours;
  if (values.jobHours) conditions.jobHours = values.jobHours;
  return conditions;
}

export function convertToFieldDraft(values: ValidFieldValues): FieldDraft {
  const { name, geometry, methodId, profileId, painted } = values;
  const conditions = convertToConditions(values);
  return { name, ...geometry, methodId, profileId, painted, conditions };
}

/** One value of the surrounding field form, with its setter and its error. */
export function useFieldValue<Name extends FieldPath<FieldFormValues>>(name: Name) {
  const { field, fieldState } = useController<FieldFormValues, Name>({ name });
  const onChange: (value: typeof field.value) => void = field.onChange;
  return { value: field.value, onChange, error: fieldState.error?.message };
}
