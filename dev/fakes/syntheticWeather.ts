import type { Coordinates } from '../../src/domain/coordinates';
import type { ModelHour, ModelId } from '../../src/domain/forecast';
import { roundToDecimals } from '../../src/domain/rounding';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';

export interface WeatherQuery {
  point: Coordinates;
  modelId: ModelId;
  time: number;
  /** When the forecast is made. */
  issuedAt: number;
}

const FRONT_PERIOD_HOURS = 97;
const ICON_HORIZON_MS = 7 * DAY_MS;
const MODEL_PHASES: Record<ModelId, number> = { ECMWF: 0, GFS: 2.1, ICON: 4.2 };

const computeWave = (cycleCount: number) => Math.cos(2 * Math.PI * cycleCount);
const roundToTenth = (value: number) => roundToDecimals(value, 1);

/**
 * Deterministic weather for any point: a daily cycle, an inversion on most nights, and a front
 * about every four days. Models and nearby points differ, and a front's timing shifts between runs.
 */
export function computeSyntheticHour({
  point,
  modelId,
  time,
  issuedAt,
}: WeatherQuery): ModelHour | null {
  if (modelId === 'ICON' && time - issuedAt > ICON_HORIZON_MS) return null;

  const solarHours = time / HOUR_MS + point.lon / 15;
  const warmth = computeWave((solarHours - 14.5) / 24);
  const siteBias = Math.sin(point.lat * 131 + point.lon * 173);
  const modelBias = Math.sin(solarHours / 7 + MODEL_PHASES[modelId]);
  const timingErrorHours = Math.max(0, Math.floor(time / DAY_MS) - Math.floor(issuedAt / DAY_MS));
  const frontPhase = (solarHours + modelBias - 2 * timingErrorHours) / FRONT_PERIOD_HOURS;
  const hoursFromFront = (frontPhase - Math.round(frontPhase)) * FRONT_PERIOD_HOURS;
  const front = Math.exp(-((hoursFromFront / 3.5) ** 2));
  const breeze = computeWave(solarHours / 61);

  const wind10 = Math.max(
    0.5,
    9.5 + 6.5 * warmth + 2.5 * breeze + 1.5 * siteBias + 1.8 * modelBias + 8 * front,
  );
  const t2 = 27 - Math.abs(point.lat) / 5 + 6 * warmth - 3 * front + 0.4 * modelBias;
  const inversionStrength = Math.max(-1, 3.2 - wind10 * 0.55 - Math.max(0, warmth + 0.6) * 4);
  return {
    wind10: roundToTenth(wind10),
    wind120: roundToTenth(wind10 * 1.4 + 5),
    gust: roundToTenth(wind10 * 1.5 + 1),
    dirDeg: Math.round(400 + 35 * breeze + 12 * modelBias + 170 * front) % 360,
    t2: roundToTenth(t2),
    t80: modelId === 'ECMWF' ? null : roundToTenth(t2 + inversionStrength),
    rh: Math.round(Math.min(98, 62 - 18 * warmth + 2 * siteBias + 30 * front)),
    rainMm: roundToTenth(Math.max(0, 3 * front - 0.6)),
    rainProb: Math.round(90 * front),
    cloudPct: Math.round(Math.min(100, 12 + 12 * breeze + 160 * front)),
    radiationWm2: Math.round(Math.max(0, 850 * computeWave((solarHours - 12) / 24) * (1 - front))),
  };
}
