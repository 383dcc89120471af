import fc from 'fast-check';

import { createFakeForecastSource } from '../../dev/fakes/weatherSources';
import type { AlertEvent } from '../../src/domain/alerts';
import type { ModelHour } from '../../src/domain/forecast';
import { HOUR_MS } from '../../src/domain/time';
import { deleteField } from '../../src/store/fieldActions';
import { createAlertOracle, type HourCondition, type HoursByField } from '../support/alertOracle';
import { PRO } from '../support/alertScenarios';
import { buildIndexedFields, startRuntime } from '../support/testRuntime';
import {
  createTestServices,
  getLocalHourTime,
  RAIN,
  setWeather,
  STRONG_WIND,
} from '../support/testServices';

/** Each name equals the id, which identifies a deleted field in the history. */
const FIELDS = buildIndexedFields(4).map((field) => ({ ...field, name: field.id }));
const STEP_H = 3;
const STEP_COUNT = (14 * 24) / STEP_H;
const DELETION_STEP = 30;
const isLapsed = (stepIndex: number) => stepIndex >= 70 && stepIndex < 95;
/** The device clock is 26 h ahead for six steps and is then set back. */
const getClockErrorH = (stepIndex: number) => (stepIndex >= 45 && stepIndex < 51 ? 26 : 0);

const CONDITION_VALUES: Record<HourCondition, Partial<ModelHour> | null> = {
  green: {},
  rain: RAIN,
  wind_high: STRONG_WIND,
  grey: null,
  data_missing: { gust: null },
};

const stepArbitrary = fc.record({
  delayH: fc.constantFrom(0, 0.25, 1.5, 2.75),
  /** Moves all weather by this many hours. */
  shiftH: fc.constantFrom(0, 0, 0, 1, 2, 4),
  failure: fc.constantFrom(null, null, null, null, null, 'provider', 'offline'),
  isRestart: fc.boolean(),
  isForced: fc.boolean(),
});
const periodArbitrary = fc.record({
  condition: fc.constantFrom<HourCondition>(
    'green',
    'green',
    'green',
    'rain',
    'rain',
    'wind_high',
    'grey',
    'data_missing',
  ),
  hourCount: fc.integer({ min: 1, max: 6 }),
});

const getLocalHour = (time: number) => (time - getLocalHourTime(0)) / HOUR_MS;

function listLocalHours(startTime: number, hourCount: number): number[] {
  return Array.from({ length: hourCount }, (_, offset) => getLocalHour(startTime) + offset);
}

function getEventHours({ type, items }: AlertEvent): HoursByField {
  const entries = items.map(({ fieldName, windows, cancelledRanges }) => {
    const ranges = type === 'window_cancelled' ? cancelledRanges : windows;
    const hours = ranges.flatMap(({ start, end }) =>
      listLocalHours(start, (end - start) / HOUR_MS),
    );
    return [fieldName, hours] as const;
  });
  return Object.fromEntries(entries.filter(([, hours]) => hours.length > 0));
}

/** Services whose provider keeps the true time and tells the oracle what it serves. */
async function createSimulation(seed: number) {
  const services = await createTestServices({ fields: FIELDS, settings: PRO });
  const oracle = createAlertOracle(FIELDS.map(({ id }) => id));
  const world = { trueHour: 0, shiftH: 0 };
  const timeline = fc
    .sample(periodArbitrary, { seed, numRuns: 300 })
    .flatMap(({ condition, hourCount }) => new Array<HourCondition>(hourCount).fill(condition));
  const getCondition = (fieldIndex: number, hour: number) =>
    timeline[(fieldIndex * 200 + hour + world.shiftH) % timeline.length]!;

  const provider = createFakeForecastSource({ getTime: () => getLocalHourTime(world.trueHour) });
  setWeather(
    { ...services, forecastSource: provider },
    (hour, { point }) => CONDITION_VALUES[getCondition(point.lat, hour)],
  );
  services.forecastSource.fetchForecasts = async (points) => {
    // Five days cover every alert, and keep the simulation quick.
    const forecasts = await provider.fetchForecasts(points, 5);
    for (const { lat, startTime, hourCount } of forecasts) {
      const hours = listLocalHours(startTime, hourCount);
      oracle.forecasts.set(FIELDS[lat]!.id, {
        fetchHour: getLocalHour(services.clock.getTime()),
        conditions: new Map(hours.map((hour) => [hour, getCondition(lat, hour)])),
      });
    }
    return forecasts;
  };
  return { services, oracle, world, provider };
}

async function runSimulation(seed: number) {
  const { services, oracle, world, provider } = await createSimulation(seed);
  const refreshes = [];
  let runtime = await startRuntime(services);

  for (const [stepIndex, step] of fc
    .sample(stepArbitrary, { seed, numRuns: STEP_COUNT })
    .entries()) {
    world.trueHour = stepIndex * STEP_H + step.delayH;
    world.shiftH = step.shiftH;
    const nowHour = world.trueHour + getClockErrorH(stepIndex);
    runtime.setLocalHour(nowHour);
    provider.isFailing = step.failure === 'provider';
    services.connectivity.setOnline(step.failure !== 'offline');
    if (step.isRestart) runtime = await startRuntime(services);
    if (stepIndex === DELETION_STEP) {
      await deleteField(runtime.stores, 'field-0');
      oracle.deleteField('field-0');
    }
    await services.billing.setStatus(isLapsed(stepIndex) ? 'free' : 'pro');
    await runtime.subscription.checkStatus();

    await runtime.refreshForecasts({ isForced: step.isForced });
    const { history } = runtime.stores.alerts.getState();
    const events = services.notifier.displayed
      .splice(0)
      .map(({ id }) => history.find((event) => event.id === id)!);
    refreshes.push({ events, expected: oracle.predictRefresh(nowHour, !isLapsed(stepIndex)) });
  }
  return {
    refreshes,
    mornings: runtime.listEvents('morning'),
    expectedMornings: oracle.passedMornings,
  };
}

describe.each([1, 2, 3])('two weeks of refreshes with seed %i', (seed) => {
  let result: Awaited<ReturnType<typeof runSimulation>>;

  beforeAll(async () => {
    result = await runSimulation(seed);
  });

  it.each([
    ['announce every new window, and no other, in one alert a refresh', 'window_open', 'announced'],
    [
      'cancel every lost hour, and no other, in one notice a refresh',
      'window_cancelled',
      'cancelled',
    ],
  ] as const)('%s', (_title, type, key) => {
    const expectedHours = result.refreshes.map(({ expected }) =>
      Object.keys(expected[key]).length > 0 ? [expected[key]] : [],
    );
    const actualHours = result.refreshes.map(({ events }) =>
      events.filter((event) => event.type === type).map(getEventHours),
    );
    expect(expectedHours.flat().length).toBeGreaterThan(20);
    expect(actualHours).toEqual(expectedHours);
  });

  it('record each scheduled morning once, with the windows last scheduled for it', () => {
    const actualMornings = result.mornings
      .toReversed()
      .map((event) => [getLocalHour(event.createdAt), getEventHours(event)]);
    expect(actualMornings).toHaveLength(14);
    expect(actualMornings).toEqual([...result.expectedMornings]);
  });
});
