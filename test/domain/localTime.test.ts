import {
  countDayCrossings,
  getDayRange,
  getLocalTime,
  getUtcOffsetMinutes,
  resolveLocalTime,
  type LocalTime,
  type TimeZone,
} from '../../src/domain/localTime';
import { DAY_MS, HOUR_MS, parseClockTime } from '../../src/domain/time';

/** No real zone has this offset, so an unintended fallback fails the test. */
const FALLBACK_OFFSET_MINUTES = 77;

function buildZone(name: string): TimeZone {
  return { name, fallbackOffsetMinutes: FALLBACK_OFFSET_MINUTES };
}

function parseLocalDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

function parseLocalTime(text: string): LocalTime {
  return {
    localDay: parseLocalDay(text.slice(0, 10)),
    localMinute: parseClockTime(text.slice(11)),
  };
}

describe.each([
  ['GMT', '2027-06-15T00:00Z', '2027-06-15 00:00'],
  ['Etc/GMT+3', '2027-06-15T00:00Z', '2027-06-14 21:00'],
  ['Europe/London', '2027-01-15T00:00Z', '2027-01-15 00:00'],
  ['Europe/Kiev', '2027-06-15T00:00Z', '2027-06-15 03:00'],
  ['Asia/Kolkata', '2027-06-14T18:30Z', '2027-06-15 00:00'],
  ['Asia/Kathmandu', '2027-06-15T00:00Z', '2027-06-15 05:45'],
  ['America/St_Johns', '2027-06-15T00:00Z', '2027-06-14 21:30'],
  ['Pacific/Kiritimati', '2027-06-15T10:00Z', '2027-06-16 00:00'],
  ['Europe/Madrid', '2027-03-28T00:59Z', '2027-03-28 01:59'],
  ['Europe/Madrid', '2027-03-28T01:00Z', '2027-03-28 03:00'],
  // This wall-clock time does not exist in America/New_York, the zone that the tests run in.
  ['Europe/Madrid', '2027-03-14T01:30Z', '2027-03-14 02:30'],
])('in %s at %s', (zoneName, instant, wallTime) => {
  it(`getLocalTime returns ${wallTime}`, () => {
    expect(getLocalTime(Date.parse(instant), buildZone(zoneName))).toEqual(
      parseLocalTime(wallTime),
    );
  });

  it('resolveLocalTime is its inverse', () => {
    expect(resolveLocalTime(parseLocalTime(wallTime), buildZone(zoneName))).toBe(
      Date.parse(instant),
    );
  });
});

it.each(['Mars/Olympus_Mons', ''])('uses fallbackOffsetMinutes for the unknown zone %p', (name) => {
  expect(getUtcOffsetMinutes(Date.parse('2027-06-15'), buildZone(name))).toBe(
    FALLBACK_OFFSET_MINUTES,
  );
});

describe('resolveLocalTime at a DST change', () => {
  const zone = buildZone('Europe/Madrid');

  it('returns the first occurrence of a repeated time', () => {
    expect(resolveLocalTime(parseLocalTime('2027-10-31 02:30'), zone)).toBe(
      Date.parse('2027-10-31T02:30+02:00'),
    );
  });

  it('moves a skipped time forward by the gap', () => {
    expect(resolveLocalTime(parseLocalTime('2027-03-28 02:30'), zone)).toBe(
      Date.parse('2027-03-28T03:30+02:00'),
    );
  });
});

describe('getDayRange', () => {
  it.each([
    ['Europe/Madrid', '2027-06-15', 24, '00:00+02:00'],
    ['Europe/Madrid', '2027-03-28', 23, '00:00+01:00'],
    ['Europe/Madrid', '2027-10-31', 25, '00:00+02:00'],
    ['Australia/Adelaide', '2024-04-07', 25, '00:00+10:30'],
    ['Pacific/Auckland', '2024-09-29', 23, '00:00+12:00'],
    // Santiago skips midnight in September and repeats 23:00 in April. Havana repeats midnight.
    ['America/Santiago', '2024-09-07', 24, '00:00-04:00'],
    ['America/Santiago', '2024-09-08', 23, '01:00-03:00'],
    ['America/Santiago', '2024-04-06', 25, '00:00-03:00'],
    ['America/Havana', '2024-11-03', 25, '00:00-04:00'],
  ])('in %s gives %s %d hours from %s', (zoneName, date, hourCount, startClockTime) => {
    const start = Date.parse(`${date}T${startClockTime}`);
    expect(getDayRange(parseLocalDay(date), buildZone(zoneName))).toEqual({
      start,
      end: start + hourCount * HOUR_MS,
    });
  });
});

describe('countDayCrossings', () => {
  it.each([
    ['2027-06-15T01:00+02:00', '2027-06-15T23:00+02:00', 0],
    ['2027-06-15T22:00+02:00', '2027-06-16T00:00+02:00', 1],
    ['2027-06-15T22:00+02:00', '2027-06-16T03:00+02:00', 1],
    ['2027-06-15T23:00+02:00', '2027-06-17T00:00+02:00', 2],
    ['2027-12-31T22:00+01:00', '2028-01-01T03:00+01:00', 1],
    ['2027-10-31T00:00+02:00', '2027-10-31T23:00+01:00', 0],
    ['2027-03-28T00:00+01:00', '2027-03-29T00:00+02:00', 1],
  ])('from %s to %s is %d', (start, end, expected) => {
    const range = { start: Date.parse(start), end: Date.parse(end) };
    expect(countDayCrossings(range, buildZone('Europe/Madrid'))).toBe(expected);
  });
});
