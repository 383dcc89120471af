import { replaceEqualDeep } from '@tanstack/react-query';

import type { Services } from '../core/services';
import { mapInTimeSlices } from '../core/tasks';
import type { AlertState } from '../domain/alerts';
import { applyAlertPlan, recordPassedMornings } from '../domain/alertState';
import type { Field } from '../domain/field';
import { planFieldAlerts } from '../domain/fieldAlertPlan';
import { listMorningFields, planMorningNotices } from '../domain/morningNotice';
import { getTierLimits } from '../domain/tiers';
import type { Stores } from '../store/createStores';
import { loadEvaluatedForecast } from '../store/fieldForecasts';
import type { ForecastCache } from '../weather/forecastCache';

export interface AlertContext {
  services: Services;
  stores: Stores;
  forecastCache: ForecastCache;
}

/**
 * Feeds the cached forecasts to the pure planning. Returns `previousState` itself when nothing
 * changed, which skips the save.
 */
export async function planAlerts(
  { services, stores, forecastCache }: AlertContext,
  previousState: AlertState,
  isRefresh: boolean,
): Promise<AlertState> {
  const now = services.clock.getTime();
  const settings = stores.settings.getState();
  const fields = stores.fields.getState();
  const tierLimits = getTierLimits(settings);
  const loadForecast = (field: Field) => loadEvaluatedForecast(stores, forecastCache, field);

  const state = recordPassedMornings(previousState, now);
  const announcedByFieldId = new Map(state.announced.map((record) => [record.fieldId, record]));
  const hasWindowAlerts = tierLimits.hasWindowAlerts && settings.areWindowAlertsEnabled;
  const planEntries = await mapInTimeSlices(fields, async (field) => {
    const plan = planFieldAlerts({
      field,
      forecast: await loadForecast(field),
      announced: announcedByFieldId.get(field.id),
      now,
      isRefresh,
      minWindowH: hasWindowAlerts ? settings.minWindowH : null,
    });
    return [field.id, plan] as const;
  });

  const morningFields = settings.isMorningNoticeEnabled
    ? listMorningFields(fields, tierLimits)
    : [];
  const morningNotices = planMorningNotices(
    await Promise.all(
      morningFields.map(async (field) => ({ field, forecast: await loadForecast(field) })),
    ),
    settings.morningTime,
    services.deviceLocale.getTimeZone(),
    now,
  );

  const planId = services.system.createId();
  const fieldPlans = new Map(planEntries);
  const nextState = applyAlertPlan(state, { fieldPlans, morningNotices, planId, now });
  // A new event shifts the history, which replaceEqualDeep would then copy in full.
  const hasNewEvent = nextState.history[0]?.id !== previousState.history[0]?.id;
  return hasNewEvent ? nextState : replaceEqualDeep(previousState, nextState);
}
