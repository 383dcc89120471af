import type { Units } from '../domain/settings';
import type { Metric } from '../domain/verdict';

export type Quantity =
  | 'speed'
  | 'temperature'
  | 'temperatureDifference'
  | 'rain'
  | 'area'
  | 'percent'
  | 'angle'
  | 'index';

/** displayed = stored × `factor` + `offset`. Stored units are km/h, °C, mm and ha. */
export interface DisplayUnit {
  symbol: string;
  factor: number;
  offset: number;
  /** In tables. */
  decimalCount: number;
  /** Beside a limit and in forms. */
  preciseDecimalCount: number;
}

export const METRIC_QUANTITIES: Record<Metric, Quantity> = {
  wind10: 'speed',
  wind120: 'speed',
  gust: 'speed',
  dirDeg: 'angle',
  t2: 'temperature',
  rh: 'percent',
  deltaT: 'temperatureDifference',
  heatIndex: 'temperature',
  inversionStrength: 'temperatureDifference',
  rainMm: 'rain',
  rainProb: 'percent',
  cloudPct: 'percent',
  sunElevationDeg: 'angle',
  kp: 'index',
};

function createUnit(symbol: string, options: Partial<DisplayUnit> = {}): DisplayUnit {
  return { symbol, factor: 1, offset: 0, decimalCount: 0, preciseDecimalCount: 1, ...options };
}

const SPEED_UNITS = {
  kmh: createUnit('km/h'),
  mph: createUnit('mph', { factor: 1 / 1.609344 }),
  ms: createUnit('m/s', { factor: 1 / 3.6, decimalCount: 1 }),
};

const TEMPERATURE_UNITS = {
  c: createUnit('°C'),
  f: createUnit('°F', { factor: 1.8, offset: 32 }),
};

const RAIN_UNITS = {
  mm: createUnit('mm', { decimalCount: 1, preciseDecimalCount: 2 }),
  in: createUnit('in', { factor: 1 / 25.4, decimalCount: 2, preciseDecimalCount: 3 }),
};

const AREA_UNITS = {
  mm: createUnit('ha', { preciseDecimalCount: 2 }),
  in: createUnit('ac', { factor: 1 / 0.40468564224, preciseDecimalCount: 2 }),
};

export function getUnitSymbol(unit: Units[keyof Units]): string {
  return { ...SPEED_UNITS, ...TEMPERATURE_UNITS, ...RAIN_UNITS }[unit].symbol;
}

export function getDisplayUnits(units: Units): Record<Quantity, DisplayUnit> {
  const temperature = TEMPERATURE_UNITS[units.tempUnit];
  return {
    speed: SPEED_UNITS[units.windUnit],
    temperature,
    temperatureDifference: { ...temperature, offset: 0, decimalCount: 1 },
    rain: RAIN_UNITS[units.rainUnit],
    area: AREA_UNITS[units.rainUnit],
    percent: createUnit('%'),
    angle: createUnit('°'),
    index: createUnit(''),
  };
}
