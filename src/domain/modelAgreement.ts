import { createHourEvaluator } from './evaluate';
import { getHourIndex, listHoursInRange, type EvaluatedForecast } from './evaluatedForecast';
import type { ForecastHour, ModelId, ModelSeries } from './forecast';
import { adjustGust, isNight } from './meteorology';
import { METHODS } from './methods';
import { roundNullable } from './rounding';
import { HOUR_MS, type TimeRange } from './time';
import type { VerdictColor } from './verdict';

export interface ModelVerdict {
  modelId: ModelId;
  /** Grey when the model has no wind at the method's height. */
  color: VerdictColor;
  /** The model's wind at the method's height. */
  windKmh: number | null;
}

export interface ModelAgreement {
  /** The models that find every hour of the window green. */
  agreeingCount: number;
  /** The models that have a verdict for at least one hour of the window. */
  modelCount: number;
}

/** `hour` with its blended wind, gust and rain replaced by those of `model`. */
function applyModelValues(hour: ForecastHour, model: ModelSeries, hourIndex: number): ForecastHour {
  const wind10 = model.wind10[hourIndex] ?? null;
  const isInversionNight = hour.hasInversion && isNight(hour.sunElevationDeg);
  return {
    ...hour,
    wind10: roundNullable(wind10, 1),
    wind120: roundNullable(model.wind120[hourIndex] ?? null, 1),
    gust: roundNullable(adjustGust(model.gust[hourIndex] ?? null, wind10, isInversionNight), 1),
    dirDeg: model.dirDeg[hourIndex] ?? null,
    modelDirsDeg: [],
    rainMm: roundNullable(model.rainMm[hourIndex] ?? null, 2),
    rainProb: roundNullable(model.rainProb[hourIndex] ?? null, 1),
  };
}

/** For each model, its verdict on each hour in `range`. */
function evaluateModels(forecast: EvaluatedForecast, range: TimeRange): ModelVerdict[][] {
  const { rules } = forecast;
  const { windMetric } = METHODS[rules.methodId];
  // The rain_after check reads the model's own rain for `rainfastHours` past `range.end`.
  const lookaheadEnd = range.end + (rules.conditions.rainfastHours ?? 0) * HOUR_MS;
  const evaluatedHours = listHoursInRange(forecast, { start: range.start, end: lookaheadEnd });

  return forecast.models.map((model) => {
    const modelHours = evaluatedHours.map(({ hour }) =>
      applyModelValues(hour, model, getHourIndex(forecast, hour.time)),
    );
    const evaluateHour = createHourEvaluator(modelHours, rules);
    return modelHours
      .filter((hour) => hour.time < range.end)
      .map((hour, hourIndex) => ({
        modelId: model.modelId,
        color: evaluateHour(hour, hourIndex).color,
        windKmh: hour[windMetric],
      }));
  });
}

/** Each model's own verdict on the hour that starts at `hourStart`. */
export function listModelVerdicts(forecast: EvaluatedForecast, hourStart: number): ModelVerdict[] {
  return evaluateModels(forecast, { start: hourStart, end: hourStart + HOUR_MS }).flat();
}

export function getModelAgreement(forecast: EvaluatedForecast, window: TimeRange): ModelAgreement {
  const verdictsByModel = evaluateModels(forecast, window).filter((verdicts) =>
    verdicts.some(({ color }) => color !== 'grey'),
  );
  const agreeingModels = verdictsByModel.filter((verdicts) =>
    verdicts.every(({ color }) => color === 'green'),
  );
  return { agreeingCount: agreeingModels.length, modelCount: verdictsByModel.length };
}
