// A reference model of the alert rules. It imports nothing from src/, counts in local hours, and
// knows only what the fake provider served.

export type HourCondition = 'green' | 'rain' | 'wind_high' | 'grey' | 'data_missing';

/** By field id. A field with no hour has no entry. */
export type HoursByField = Record<string, number[]>;

interface ServedForecast {
  fetchHour: number;
  /** By local hour. */
  conditions: Map<number, HourCondition>;
}

const MORNING_HOUR = 6;
const MIN_WINDOW_H = 3;

/** The whole runs of green hours that overlap the 48 h from `fromHour`. */
function listWindows(forecast: ServedForecast | undefined, fromHour: number): number[][] {
  const windows: number[][] = [];
  for (const [hour, condition] of forecast?.conditions ?? []) {
    if (condition !== 'green') continue;
    if (windows.at(-1)?.at(-1) === hour - 1) windows.at(-1)!.push(hour);
    else windows.push([hour]);
  }
  return windows.filter((hours) =>
    hours.some((hour) => hour + 1 > fromHour && hour < fromHour + 48),
  );
}

export function createAlertOracle(fieldIds: readonly string[]) {
  const forecasts = new Map<string, ServedForecast>();
  const announcedByField = new Map(fieldIds.map((fieldId) => [fieldId, new Set<number>()]));
  const scheduledMornings = new Map<number, HoursByField>();
  const passedMornings = new Map<number, HoursByField>();

  function collectHours(selectHours: (fieldId: string, announcedHours: Set<number>) => number[]) {
    const entries = [...announcedByField].map(
      ([fieldId, announcedHours]) => [fieldId, selectHours(fieldId, announcedHours)] as const,
    );
    return Object.fromEntries(entries.filter(([, hours]) => hours.length > 0));
  }

  function updateAnnouncedHours(operation: 'add' | 'delete', hoursByField: HoursByField): void {
    for (const [fieldId, hours] of Object.entries(hoursByField)) {
      hours.forEach((hour) => announcedByField.get(fieldId)?.[operation](hour));
    }
  }

  function updateMornings(nowHour: number, isPro: boolean): void {
    for (const [dueHour, hoursByField] of scheduledMornings) {
      if (dueHour > nowHour || passedMornings.has(dueHour)) continue;
      passedMornings.set(dueHour, hoursByField);
      updateAnnouncedHours('add', hoursByField);
    }
    scheduledMornings.clear();
    const includedIds = [...announcedByField.keys()].slice(0, isPro ? 5 : 1);
    const lastDueHour = Math.floor((nowHour - MORNING_HOUR) / 24) * 24 + MORNING_HOUR;
    for (const dueHour of [24, 48, 72].map((offset) => lastDueHour + offset)) {
      const hoursByField = collectHours((fieldId) =>
        includedIds.includes(fieldId) ? listWindows(forecasts.get(fieldId), dueHour).flat() : [],
      );
      scheduledMornings.set(dueHour, hoursByField);
    }
  }

  /** The hours that a refresh at `nowHour` must cancel and announce. */
  function predictRefresh(nowHour: number, isPro: boolean) {
    updateMornings(nowHour, isPro);
    const isRemaining = (hour: number) => hour + 1 > nowHour;
    const cancelled = collectHours((fieldId, announcedHours) =>
      [...(forecasts.get(fieldId)?.conditions ?? [])]
        .filter(([, condition]) => condition === 'rain' || condition === 'wind_high')
        .map(([hour]) => hour)
        .filter((hour) => isRemaining(hour) && announcedHours.has(hour)),
    );
    const announced = collectHours((fieldId, announcedHours) => {
      const forecast = forecasts.get(fieldId);
      const ageH = nowHour - (forecast?.fetchHour ?? -Infinity);
      if (!isPro || ageH < 0 || ageH > 3) return [];
      return listWindows(forecast, nowHour)
        .map((hours) => hours.filter(isRemaining))
        .filter((hours) => hours.filter((hour) => !announcedHours.has(hour)).length >= MIN_WINDOW_H)
        .flat();
    });
    updateAnnouncedHours('delete', cancelled);
    updateAnnouncedHours('add', announced);
    return { cancelled, announced };
  }

  return {
    forecasts,
    passedMornings,
    predictRefresh,
    deleteField: (fieldId: string) => announcedByField.delete(fieldId),
  };
}
