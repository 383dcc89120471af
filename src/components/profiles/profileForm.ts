import { z } from 'zod';

import { METHOD_IDS, type MethodId } from '../../domain/methods';
import { CUSTOM_LIMIT_BOUNDS, type Limits, type LimitsByMethod } from '../../domain/profiles';
import type { I18n } from '../../i18n/createI18n';
import {
  createNameSchema,
  createQuantitySchema,
  formatInput,
  type QuantityInput,
} from '../forms/inputSchemas';

const WIND: QuantityInput = { quantity: 'speed', ...CUSTOM_LIMIT_BOUNDS.windKmh };
const GUST: QuantityInput = { quantity: 'speed', ...CUSTOM_LIMIT_BOUNDS.gustKmh };
const RAIN: QuantityInput = { quantity: 'rain', ...CUSTOM_LIMIT_BOUNDS.rainMm };

const LIMIT_INPUTS: Record<keyof Limits, QuantityInput> = {
  windMinKmh: WIND,
  windAmberKmh: WIND,
  windRedKmh: WIND,
  gustAmberKmh: GUST,
  gustRedKmh: GUST,
  rainAmberMm: RAIN,
  rainRedMm: RAIN,
};

const LIMIT_KEYS = Object.keys(LIMIT_INPUTS) as (keyof Limits)[];

export const LIMIT_PAIRS = [
  { metric: 'wind10', amberKey: 'windAmberKmh', redKey: 'windRedKmh' },
  { metric: 'gust', amberKey: 'gustAmberKmh', redKey: 'gustRedKmh' },
  { metric: 'rainMm', amberKey: 'rainAmberMm', redKey: 'rainRedMm' },
] as const;

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
) {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}

/** Limits are ordered as the user reads them: two that display alike count as equal. */
function createLimitsSchema(i18n: I18n, storedLimits: Limits) {
  const { t } = i18n;
  const shape = createRecord(LIMIT_KEYS, (key) =>
    createQuantitySchema(i18n, LIMIT_INPUTS[key], storedLimits[key]).pipe(
      z.number(t('validation.number')),
    ),
  );
  return z.object(shape).transform((limits, context): Limits => {
    const getDisplayed = (key: keyof Limits) =>
      i18n.convertToDisplay(LIMIT_INPUTS[key].quantity, limits[key]);
    const addError = (key: keyof Limits, message: string) =>
      context.addIssue({ code: 'custom', path: [key], message });

    if (getDisplayed('windMinKmh') >= getDisplayed('windAmberKmh')) {
      addError('windAmberKmh', t('validation.aboveMinimum'));
    }
    for (const { amberKey, redKey } of LIMIT_PAIRS) {
      if (getDisplayed(amberKey) > getDisplayed(redKey))
        addError(redKey, t('validation.redBelowAmber'));
      else limits[amberKey] = Math.min(limits[amberKey], limits[redKey]);
    }
    return limits;
  });
}

/** Headers and reports identify a profile by its name alone, so it must not be in `otherNames`. */
export function createProfileFormSchema(
  i18n: I18n,
  storedLimits: LimitsByMethod,
  otherNames: readonly string[],
) {
  return z.object({
    name: createNameSchema(i18n).refine(
      (name) => otherNames.every((otherName) => otherName.toLowerCase() !== name.toLowerCase()),
      i18n.t('validation.nameInUse'),
    ),
    limits: z.object(
      createRecord(METHOD_IDS, (methodId) => createLimitsSchema(i18n, storedLimits[methodId])),
    ),
  });
}

export function formatLimitInputs(
  i18n: I18n,
  limits: LimitsByMethod,
): Record<MethodId, Record<keyof Limits, string>> {
  return createRecord(METHOD_IDS, (methodId) =>
    createRecord(LIMIT_KEYS, (key) => formatInput(i18n, LIMIT_INPUTS[key], limits[methodId][key])),
  );
}
