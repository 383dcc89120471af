import { getDisplayUnits, METRIC_QUANTITIES, type Quantity } from './units';
import type { Coordinates } from '../domain/coordinates';
import { roundToDecimals } from '../domain/rounding';
import type { Language, Units } from '../domain/settings';
import type { Metric } from '../domain/verdict';

export const NO_VALUE = '–';
const NO_BREAK_SPACE = '\u00A0';

/** Coordinates use a decimal point in every language. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function formatMapUrl({ lat, lon }: Coordinates): string {
  return `https://maps.google.com/?q=${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Accepts either decimal mark. Null when `text` is not one number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

export function createValueFormatters(lang: Language, units: Units) {
  const displayUnits = getDisplayUnits(units);

  const localizeDecimalMark = (text: string) => (lang === 'en' ? text : text.replace('.', ','));

  function convertToDisplay(
    quantity: Quantity,
    storedValue: number,
    decimalCount = displayUnits[quantity].preciseDecimalCount,
  ): number {
    const { factor, offset } = displayUnits[quantity];
    return roundToDecimals(storedValue * factor + offset, decimalCount);
  }

  /** No unit and no trailing zero; by default at the precision of forms. */
  function formatNumber(quantity: Quantity, storedValue: number, decimalCount?: number): string {
    return localizeDecimalMark(String(convertToDisplay(quantity, storedValue, decimalCount)));
  }

  function appendUnit(quantity: Quantity, text: string): string {
    const { symbol } = displayUnits[quantity];
    const isAttached = symbol === '' || symbol === '°' || (symbol === '%' && lang !== 'fr');
    return text + (isAttached ? '' : NO_BREAK_SPACE) + symbol;
  }

  function formatQuantity(quantity: Quantity, storedValue: number, decimalCount?: number): string {
    return appendUnit(quantity, formatNumber(quantity, storedValue, decimalCount));
  }

  /** A table cell: no unit, fixed decimals, and rain above zero never shows as zero. */
  function formatCell(metric: Metric, storedValue: number | null): string {
    if (storedValue === null) return NO_VALUE;
    const quantity = METRIC_QUANTITIES[metric];
    if (quantity === 'rain' && storedValue === 0) return '0';
    const { decimalCount } = displayUnits[quantity];
    const value = convertToDisplay(quantity, storedValue, decimalCount);
    const isTraceOfRain = quantity === 'rain' && value === 0;
    const text = (isTraceOfRain ? 10 ** -decimalCount : value).toFixed(decimalCount);
    return localizeDecimalMark(isTraceOfRain ? `<${text}` : text);
  }

  return {
    convertToDisplay,
    formatNumber,
    formatQuantity,
    formatCell,
    getUnit: (quantity: Quantity) => displayUnits[quantity].symbol,
    convertToStored(quantity: Quantity, displayedValue: number): number {
      const { factor, offset } = displayUnits[quantity];
      return (displayedValue - offset) / factor;
    },
    formatCellWithUnit(metric: Metric, storedValue: number | null): string {
      const text = formatCell(metric, storedValue);
      return storedValue === null ? text : appendUnit(METRIC_QUANTITIES[metric], text);
    },
    /** At the precision at which `metric` is compared with its limits. */
    formatMetric(metric: Metric, storedValue: number): string {
      const isWeakInversion = metric === 'inversionStrength' && storedValue < 1;
      return formatQuantity(
        METRIC_QUANTITIES[metric],
        storedValue,
        isWeakInversion ? 2 : undefined,
      );
    },
    formatArea(hectares: number): string {
      if (hectares < 1) return formatQuantity('area', hectares, 2);
      return formatQuantity('area', hectares, hectares < 10 ? 1 : 0);
    },
  };
}

export type ValueFormatters = ReturnType<typeof createValueFormatters>;
