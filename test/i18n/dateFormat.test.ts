import type { TimeZone } from '../../src/domain/localTime';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { getHourRange, getHourTime, START_TIME } from '../support/forecastBuilders';
import { buildI18n, normalizeSpaces } from '../support/i18nBuilders';

function buildZone(name: string): TimeZone {
  return { name, fallbackOffsetMinutes: 0 };
}

const UTC = buildZone('UTC');
const TODAY = START_TIME / DAY_MS;
const ENGLISH = buildI18n();
const SPANISH = buildI18n({ lang: 'es' });

it.each([
  [0, '12:00 AM'],
  [7.5, '7:30 AM'],
  [12, '12:00 PM'],
  [23, '11:00 PM'],
])('shows hour %d as %s in English', (hour, expected) => {
  expect(normalizeSpaces(ENGLISH.formatTime(getHourTime(hour), UTC))).toBe(expected);
});

it.each(['es', 'pt', 'fr'] as const)('uses 24-hour time in %s', (lang) => {
  const { formatTime } = buildI18n({ lang });
  expect([0, 23].map((hour) => formatTime(getHourTime(hour), UTC))).toEqual(['00:00', '23:00']);
});

it.each([
  [7, 11, '7:00 AM → 11:00 AM', '07:00 → 11:00'],
  [22, 24, '10:00 PM → 12:00 AM +1', '22:00 → 00:00 +1'],
  [22, 27, '10:00 PM → 3:00 AM +1', '22:00 → 03:00 +1'],
  [22, 51, '10:00 PM → 3:00 AM +2', '22:00 → 03:00 +2'],
])('labels the window from hour %d to %d as %s or %s', (start, end, ...expected) => {
  const labels = [ENGLISH, SPANISH].map(({ formatWindow }) =>
    formatWindow(getHourRange(start, end), UTC),
  );
  expect(labels.map(normalizeSpaces)).toEqual(expected);
});

it.each([
  [7, 11, '7–11 AM', '07–11 h'],
  [9, 12, '9 AM–12 PM', '09–12 h'],
  [7, 33, '7 AM–9 AM +1', '07–09 h +1'],
  [7.5, 9.5, '7:30–9:30 AM', '07:30–09:30 h'],
])('shortens the window from hour %d to %d to %s or %s', (start, end, ...expected) => {
  const labels = [ENGLISH, SPANISH].map(({ formatShortWindow }) =>
    formatShortWindow(getHourRange(start, end), UTC),
  );
  expect(labels.map(normalizeSpaces)).toEqual(expected);
});

it('names the weekday of a window that began before the shown day', () => {
  expect(normalizeSpaces(ENGLISH.formatWindowOfDay(getHourRange(22, 27), UTC, TODAY + 1))).toBe(
    'Tue 10 PM–3 AM +1',
  );
});

it.each([
  ['en', 'Tuesday, June 15, 2027'],
  ['es', 'martes 15 de junio de 2027'],
  ['pt', 'terça-feira, 15 de junho de 2027'],
  ['fr', 'mardi 15 juin 2027'],
] as const)('writes the date in %s as %s', (lang, expected) => {
  expect(buildI18n({ lang }).formatLongDate(TODAY)).toBe(expected);
});

it('names the days around today', () => {
  const names = [-1, 0, 1, 2].map((offset) => ENGLISH.formatDayName(TODAY + offset, TODAY));
  expect(names).toEqual(['yesterday', 'today', 'tomorrow', 'Thu 17']);
});

it.each([
  [0, '9:00 AM'],
  [6, 'Tue 9:00 AM'],
  [7, 'Jun 15, 2027, 9:00 AM'],
])('shows a time from %d days ago as %s', (dayCount, expected) => {
  const time = getHourTime(9);
  expect(normalizeSpaces(ENGLISH.formatDayTime(time, UTC, time + dayCount * DAY_MS))).toBe(
    expected,
  );
});

it.each([
  [0, '1 min'],
  [59, '59 min'],
  [59.6, '1 h'],
  [47 * 60, '47 h'],
  [48 * 60, '2 days'],
])('shows %d minutes as %s', (minuteCount, expected) => {
  expect(normalizeSpaces(ENGLISH.formatDuration(minuteCount * MINUTE_MS))).toBe(expected);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires, UTC−3'],
  ['Asia/Kolkata', 'Kolkata, UTC+5:30'],
  ['America/St_Johns', 'St Johns, UTC−2:30'],
  ['Etc/GMT+3', 'UTC−3'],
  ['GMT', 'UTC'],
])('names the zone %s as %s', (name, expected) => {
  expect(ENGLISH.formatZone(START_TIME, buildZone(name))).toBe(expected);
});
