import type { FakeServices } from './fakes/services';
import { createSampleCheckpoints, createSampleFields } from './sampleFields';
import { getLocalDay } from '../src/domain/localTime';
import { resolveProfile } from '../src/domain/profiles';
import { createDayReport, createLogEntry, type ApplicationRecord } from '../src/domain/report';
import { HOUR_MS } from '../src/domain/time';
import { createRuntime, type Runtime } from '../src/runtime/createRuntime';
import { loadEvaluatedForecast } from '../src/store/fieldForecasts';
import { addLogEntry } from '../src/store/logActions';
import { updateSettings } from '../src/store/settingsActions';

export interface Seed {
  fieldCount: number;
  checkpointCount?: number;
  isPro?: boolean;
  /** How many hours ago each earlier refresh ran, oldest first. With Pro, each also logs a report. */
  refreshAgesH?: number[];
}

const SAMPLE_APPLICATION: ApplicationRecord = {
  product: 'Azoxystrobin 25 SC',
  rate: '0.5 L/ha',
  areaHa: 42,
  startTime: '07:30',
  endTime: '10:00',
  windKmh: 8,
  windFrom: 'NE',
  tempC: 19,
  rhPct: 68,
};

async function logSampleReport({ stores, services, forecastCache }: Runtime, entryIndex: number) {
  const field = stores.fields.getState()[entryIndex % 2];
  const forecast = field && (await loadEvaluatedForecast(stores, forecastCache, field));
  if (!field || !forecast) return;

  const sharedAt = services.clock.getTime();
  const report = createDayReport(
    field,
    resolveProfile(field.profileId, []),
    forecast,
    getLocalDay(sharedAt, forecast.zone),
  );
  const hasDetails = entryIndex % 2 === 0;
  const note = hasDetails ? 'Start on the west side.' : null;
  const entry = createLogEntry(report, {
    id: `entry-${entryIndex + 1}`,
    fieldId: field.id,
    sharedAt,
    note,
  });
  await addLogEntry(
    stores,
    { ...entry, application: hasDetails ? SAMPLE_APPLICATION : {} },
    report,
  );
}

/** Stores what earlier use would have left, by running the app's own refresh at earlier times. */
export async function seedData(services: FakeServices, seed: Seed): Promise<void> {
  const { fieldCount, checkpointCount = 0, isPro = false, refreshAgesH = [] } = seed;
  const { clock, billing, notifier } = services;
  const { fixedTime } = clock;
  const now = clock.getTime();
  const runtime = createRuntime(services);
  const { stores } = runtime;

  await notifier.requestPermission();
  await billing.setStatus(isPro ? 'pro' : 'free');
  await updateSettings(stores, { isPro, hasCompletedOnboarding: true });
  await stores.fields.updateState(() => createSampleFields(fieldCount));
  await stores.checkpoints.updateState(() => createSampleCheckpoints(checkpointCount));
  for (const [index, ageH] of refreshAgesH.entries()) {
    clock.fixedTime = now - ageH * HOUR_MS;
    await runtime.runBackgroundRefresh();
    if (isPro) await logSampleReport(runtime, index);
  }
  clock.fixedTime = fixedTime;
}
