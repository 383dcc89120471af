import { parseKpResponse } from '../../src/weather/noaaKpResponse';

const ROW = { time_tag: '2026-12-17T03:00:00', kp: 4.67, observed: 'observed', noaa_scale: 'G1' };

function parseRow(overrides: Record<string, unknown>) {
  return parseKpResponse(JSON.stringify([{ ...ROW, ...overrides }]));
}

it.each(['2026-12-17T03:00:00', '2026-12-17T03:00:00Z'])('reads time_tag %s as UTC', (timeTag) => {
  expect(parseRow({ time_tag: timeTag })).toEqual([{ time: Date.UTC(2026, 11, 17, 3), kp: 4.67 }]);
});

it.each(['observed', 'estimated', 'predicted'])('keeps a row marked %s', (observed) => {
  expect(parseRow({ observed })).toHaveLength(1);
});

it('skips a row whose kp is null', () => {
  expect(parseRow({ kp: null })).toEqual([]);
});

it.each([-1, 9.33, '4.67', undefined])('rejects kp %p', (kp) => {
  expect(() => parseRow({ kp })).toThrow('kp');
});

it('rejects a time_tag that is not ISO 8601', () => {
  expect(() => parseRow({ time_tag: '17/12/2026 03:00' })).toThrow('time_tag');
});

it('rejects a time_tag that does not start a 3-hour bin', () => {
  expect(() => parseRow({ time_tag: '2026-12-17T04:00:00' })).toThrow('3-hour UTC bin');
});

it('rejects rows that are arrays', () => {
  const text = '[["time_tag","kp"],["2026-02-05 06:00:00","4.67"]]';
  expect(() => parseKpResponse(text)).toThrow('expected object');
});
