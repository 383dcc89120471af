import { RADIANS_PER_DEGREE } from './compass';
import type { ForecastHour, ModelId, ModelSeries, PointForecast } from './forecast';
import { createKpLookup, type KpBin } from './kp';
import { getLocalTime } from './localTime';
import {
  adjustGust,
  computeDeltaT,
  computeHeatIndex,
  computeSunElevationDeg,
  INVERSION_LIMIT_C,
  isNight,
} from './meteorology';
import { roundNullable, roundToDecimals } from './rounding';
import { HOUR_MS } from './time';

type Column = readonly (number | null)[];

/** A wind vector sum shorter than this is floating-point noise and has no direction. */
const MIN_VECTOR_LENGTH_KMH = 1e-6;

// Indexed loops: without a JIT, `for...of` allocates an iterator in each of these many calls.
function computeMean(columns: readonly Column[], hourIndex: number): number | null {
  let sum = 0;
  let valueCount = 0;
  for (let modelIndex = 0; modelIndex < columns.length; modelIndex += 1) {
    const value = columns[modelIndex]?.[hourIndex];
    if (typeof value === 'number') {
      sum += value;
      valueCount += 1;
    }
  }
  return valueCount === 0 ? null : sum / valueCount;
}

function computeMaximum(columns: readonly Column[], hourIndex: number): number | null {
  let maximum: number | null = null;
  for (let modelIndex = 0; modelIndex < columns.length; modelIndex += 1) {
    const value = columns[modelIndex]?.[hourIndex];
    if (typeof value === 'number' && (maximum === null || value > maximum)) maximum = value;
  }
  return maximum;
}

/** ECMWF has no `t80`, so the difference is taken inside each model and only then averaged. */
function computeInversionColumn(model: ModelSeries): Column {
  return model.t80.map((t80, hourIndex) => {
    const t2 = model.t2[hourIndex];
    return t80 !== null && typeof t2 === 'number' ? t80 - t2 : null;
  });
}

function blendWindVectors(models: readonly ModelSeries[], hourIndex: number) {
  const modelsUsed: ModelId[] = [];
  const modelDirsDeg: number[] = [];
  let eastSum = 0;
  let northSum = 0;
  for (const model of models) {
    const speed = model.wind10[hourIndex] ?? null;
    const dirDeg = model.dirDeg[hourIndex] ?? null;
    if (speed !== null) modelsUsed.push(model.modelId);
    if (dirDeg !== null) modelDirsDeg.push(dirDeg);
    if (speed !== null && dirDeg !== null) {
      eastSum += speed * Math.sin(dirDeg * RADIANS_PER_DEGREE);
      northSum += speed * Math.cos(dirDeg * RADIANS_PER_DEGREE);
    }
  }
  const hasDirection = Math.hypot(eastSum, northSum) > MIN_VECTOR_LENGTH_KMH;
  const bearingDeg = (Math.atan2(eastSum, northSum) / RADIANS_PER_DEGREE + 360) % 360;
  const dirDeg = hasDirection ? roundToDecimals(bearingDeg, 1) % 360 : null;
  return { dirDeg, modelsUsed, modelDirsDeg };
}

/** Blends each variable, per hour, over the models that have a value for it. */
export function blendModelHours(forecast: PointForecast, kpBins: readonly KpBin[]): ForecastHour[] {
  const { models, zone, startTime, hourCount } = forecast;
  const getKp = createKpLookup(kpBins);
  const columns = {
    wind10: models.map((model) => model.wind10),
    wind120: models.map((model) => model.wind120),
    gust: models.map((model) => model.gust),
    t2: models.map((model) => model.t2),
    inversion: models.map(computeInversionColumn),
    rh: models.map((model) => model.rh),
    rainMm: models.map((model) => model.rainMm),
    rainProb: models.map((model) => model.rainProb),
    cloudPct: models.map((model) => model.cloudPct),
    radiationWm2: models.map((model) => model.radiationWm2),
  };

  return Array.from({ length: hourCount }, (_, hourIndex): ForecastHour => {
    const time = startTime + hourIndex * HOUR_MS;
    const { localDay, localMinute } = getLocalTime(time, zone);
    const { dirDeg, modelsUsed, modelDirsDeg } = blendWindVectors(models, hourIndex);
    const wind10 = computeMean(columns.wind10, hourIndex);
    const t2 = computeMean(columns.t2, hourIndex);
    const rh = computeMean(columns.rh, hourIndex);
    const inversion = computeMean(columns.inversion, hourIndex);
    const inversionStrength = roundNullable(inversion, 2);
    const hasInversion = inversionStrength !== null && inversionStrength > INVERSION_LIMIT_C;
    const sunElevationDeg = roundToDecimals(
      computeSunElevationDeg(time + HOUR_MS / 2, forecast),
      1,
    );
    const isInversionNight = hasInversion && isNight(sunElevationDeg);
    const gust = adjustGust(computeMaximum(columns.gust, hourIndex), wind10, isInversionNight);
    const hasAirValues = t2 !== null && rh !== null;

    return {
      time,
      localDay,
      localMinute,
      wind10: roundNullable(wind10, 1),
      wind120: roundNullable(computeMean(columns.wind120, hourIndex), 1),
      gust: roundNullable(gust, 1),
      dirDeg,
      t2: roundNullable(t2, 1),
      t80: t2 !== null && inversion !== null ? roundToDecimals(t2 + inversion, 1) : null,
      rh: roundNullable(rh, 1),
      rainMm: roundNullable(computeMean(columns.rainMm, hourIndex), 2),
      rainProb: roundNullable(computeMean(columns.rainProb, hourIndex), 1),
      cloudPct: roundNullable(computeMean(columns.cloudPct, hourIndex), 1),
      radiationWm2: roundNullable(computeMean(columns.radiationWm2, hourIndex), 1),
      deltaT: hasAirValues ? roundToDecimals(computeDeltaT(t2, rh), 1) : null,
      heatIndex: hasAirValues ? roundToDecimals(computeHeatIndex(t2, rh), 1) : null,
      inversionStrength,
      hasInversion,
      sunElevationDeg,
      kp: getKp(time),
      modelsUsed,
      modelDirsDeg,
    };
  });
}
