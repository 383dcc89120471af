import type { TimeZone } from './localTime';
import type { ModelAgreement } from './modelAgreement';
import type { TimeRange } from './time';
import type { Reason } from './verdict';

export const ALERT_TYPES = ['morning', 'window_open', 'window_cancelled'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export type WindowState = 'forecast' | 'open' | 'cancelled' | 'passed';

export interface AlertWindow extends TimeRange {
  /** True once a later refresh has cancelled any of its hours. */
  isCancelled: boolean;
  /** Set in window alerts only. */
  agreement: ModelAgreement | null;
}

/** What an event says about one field. */
export interface AlertItem {
  /** Null once the field is deleted. */
  fieldId: string | null;
  fieldName: string;
  zone: TimeZone;
  /** The announced windows; in a cancellation, what is left of them. */
  windows: AlertWindow[];
  cancelledRanges: TimeRange[];
  /** Why hours were cancelled; in a morning notice with no window, the most frequent reason. */
  reasons: Reason[];
  /** Null when the field has no forecast. */
  fetchedAt: number | null;
  /** True in a morning notice when the forecast lacks some of its 48 hours. */
  isIncomplete: boolean;
}

/** Holds facts and no text, so that the history follows the current language and clock. */
export interface AlertEvent {
  /** Also the id of its notification. */
  id: string;
  type: AlertType;
  /** For a morning notice, the time at which it is due. */
  createdAt: number;
  items: AlertItem[];
  isRead: boolean;
}

/** The green hours of one field that the user has been told of. */
export interface AnnouncedHours {
  fieldId: string;
  /** The field's location and rules at the last planning; a difference means a user's edit. */
  fingerprint: string;
  ranges: TimeRange[];
}

export interface AlertState {
  announced: AnnouncedHours[];
  /** Newest first. */
  history: AlertEvent[];
  /** Morning notices that the operating system holds and whose time has not been seen to pass. */
  scheduledMornings: AlertEvent[];
  /** Events of `history` that have not been handed to the notifier yet. */
  undeliveredIds: string[];
}

const MAX_HISTORY_EVENT_COUNT = 300;
/** One event can name every field, so the history is bounded by its items too. */
const MAX_HISTORY_ITEM_COUNT = 1000;

export function getWindowState(window: AlertWindow, now: number): WindowState {
  if (window.isCancelled) return 'cancelled';
  if (now >= window.end) return 'passed';
  return now >= window.start ? 'open' : 'forecast';
}

/** The first instant from `event` on that `item` is about; it selects the forecast day to open. */
export function getItemTime(item: AlertItem, event: AlertEvent): number {
  const firstRange = item.cancelledRanges[0] ?? item.windows[0];
  return Math.max(firstRange?.start ?? 0, event.createdAt);
}

/** Drops the oldest events beyond the bounds. */
export function trimHistory(history: readonly AlertEvent[]): AlertEvent[] {
  const keptEvents: AlertEvent[] = [];
  let itemCount = 0;
  for (const event of history.slice(0, MAX_HISTORY_EVENT_COUNT)) {
    if (itemCount >= MAX_HISTORY_ITEM_COUNT) break;
    keptEvents.push(event);
    itemCount += event.items.length;
  }
  return keptEvents;
}
