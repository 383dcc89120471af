import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../../domain/field';
import type { I18n } from '../../i18n/createI18n';
import type { Quantity } from '../../i18n/units';
import { parseDecimal } from '../../i18n/valueFormat';

/** A numeric input. `min` and `max` are in stored units. */
export interface QuantityInput {
  quantity: Quantity;
  min: number;
  max: number;
}

export const WIND_INPUT: QuantityInput = { quantity: 'speed', min: 0, max: 80 };
export const TEMPERATURE_INPUT: QuantityInput = { quantity: 'temperature', min: -30, max: 60 };
export const HUMIDITY_INPUT: QuantityInput = { quantity: 'percent', min: 0, max: 100 };

export function createNameSchema({ t }: I18n) {
  return z
    .string()
    .trim()
    .min(1, t('validation.nameRequired'))
    .max(MAX_NAME_LENGTH, t('validation.tooLong', { max: MAX_NAME_LENGTH }));
}

export function formatInput(
  i18n: I18n,
  { quantity }: QuantityInput,
  storedValue: number | undefined,
): string {
  return storedValue === undefined ? '' : i18n.formatNumber(quantity, storedValue);
}

/**
 * Parses text in the user's unit to the stored unit; blank text gives undefined. Text that still
 * reads as `storedValue` gives exactly that, so a form in mph never changes a value by rounding.
 */
export function createQuantitySchema(
  i18n: I18n,
  { quantity, min, max }: QuantityInput,
  storedValue?: number,
) {
  const { t, convertToDisplay, convertToStored, formatNumber, formatQuantity } = i18n;
  return z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    const value = parseDecimal(text);
    if (value === null) {
      context.addIssue(t('validation.number'));
      return z.NEVER;
    }
    // "1,250" is 1.25 or 1250. It is only ambiguous when both are in range.
    if (
      /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim()) &&
      value * 1000 <= convertToDisplay(quantity, max)
    ) {
      context.addIssue(t('validation.ambiguousNumber'));
      return z.NEVER;
    }
    if (value < convertToDisplay(quantity, min) || value > convertToDisplay(quantity, max)) {
      const bounds = { min: formatNumber(quantity, min), max: formatQuantity(quantity, max) };
      context.addIssue(t('validation.range', bounds));
      return z.NEVER;
    }
    if (storedValue !== undefined && value === convertToDisplay(quantity, storedValue)) {
      return storedValue;
    }
    return Math.min(max, Math.max(min, convertToStored(quantity, value)));
  });
}
