import {
  trimHistory,
  type AlertEvent,
  type AlertItem,
  type AlertState,
  type AlertType,
} from './alerts';
import type { FieldAlertPlan } from './fieldAlertPlan';
import { getOverlapMs } from './time';

interface AlertPlan {
  /** One plan for every existing field, by field id. */
  fieldPlans: ReadonlyMap<string, FieldAlertPlan>;
  morningNotices: readonly AlertEvent[];
  /** Unique to this planning; the ids of its events derive from it. */
  planId: string;
  now: number;
}

/** Moves the morning notices whose time has passed into the history, and announces their hours. */
export function recordPassedMornings(state: AlertState, now: number): AlertState {
  const passedMornings = state.scheduledMornings.filter((event) => event.createdAt <= now);
  const items = passedMornings.flatMap((event) => event.items);
  return {
    ...state,
    scheduledMornings: state.scheduledMornings.filter((event) => event.createdAt > now),
    history: [...passedMornings.toReversed(), ...state.history],
    announced: state.announced.map((record) => ({
      ...record,
      ranges: [
        ...record.ranges,
        ...items.flatMap((item) => (item.fieldId === record.fieldId ? item.windows : [])),
      ],
    })),
  };
}

/** Unlinks a deleted field, and marks the windows that the field's plan cancels. */
function updateHistoryItem(item: AlertItem, fieldPlans: AlertPlan['fieldPlans']): AlertItem {
  const plan = item.fieldId === null ? undefined : fieldPlans.get(item.fieldId);
  if (!plan) return { ...item, fieldId: null };
  if (!plan.cancellation) return item;

  const { cancelledRanges } = plan.cancellation;
  const windows = item.windows.map((window) =>
    cancelledRanges.some((range) => getOverlapMs(window, range) > 0)
      ? { ...window, isCancelled: true }
      : window,
  );
  return { ...item, windows };
}

/** Combines the fields' plans into at most one window alert and one cancellation. */
export function applyAlertPlan(state: AlertState, plan: AlertPlan): AlertState {
  const { fieldPlans, morningNotices, planId, now } = plan;
  const plans = [...fieldPlans.values()];
  const createEvent = (type: AlertType, items: AlertItem[]): AlertEvent => ({
    id: `${type}-${planId}`,
    type,
    createdAt: now,
    items,
    isRead: false,
  });
  const cancellations = plans.flatMap(({ cancellation }) => cancellation ?? []);
  const announcements = plans.flatMap(({ announcement }) => announcement ?? []);
  const events = [
    createEvent('window_cancelled', cancellations),
    createEvent('window_open', announcements),
  ].filter((event) => event.items.length > 0);
  const earlierEvents = state.history.map((event) => ({
    ...event,
    items: event.items.map((item) => updateHistoryItem(item, fieldPlans)),
  }));

  return {
    announced: plans.flatMap(({ announced }) => announced ?? []),
    history: [...events, ...trimHistory(earlierEvents)],
    scheduledMornings: morningNotices.filter(
      (notice) => !state.history.some((event) => event.id === notice.id),
    ),
    undeliveredIds: [...state.undeliveredIds, ...events.map((event) => event.id)],
  };
}
