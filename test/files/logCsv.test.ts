import Papa from 'papaparse';

import type { LogEntry, LogRecord } from '../../src/domain/report';
import { LANGUAGES } from '../../src/domain/settings';
import { formatLogAsCsv } from '../../src/files/logCsv';
import { buildField, getHourTime, NULL_VALUES } from '../support/forecastBuilders';
import { buildI18n, US_UNITS } from '../support/i18nBuilders';
import { buildDayReport, buildLogEntry, FIXTURE_BACKUP } from '../support/storeFixtures';

const FULL_RECORD = FIXTURE_BACKUP.log[0]!;
const COLUMN_COUNT = 34;

function buildRecord(overrides: Partial<LogEntry>, snapshot = buildDayReport()): LogRecord {
  return { ...buildLogEntry(overrides, snapshot), snapshot };
}

/** Exports `records` and parses the file, detecting its delimiter. */
async function exportRows(records: LogRecord[], i18n = buildI18n()) {
  const { data, errors } = Papa.parse<Record<string, string>>(await formatLogAsCsv(records, i18n), {
    header: true,
  });
  expect(errors).toEqual([]);
  return data;
}

it('writes the entry, its application record and the forecast of its hours', async () => {
  expect(await exportRows([FULL_RECORD])).toEqual([
    {
      Date: '2027-01-09',
      Field: 'Cañada',
      Location: 'https://maps.google.com/?q=-33.80120,-60.70360',
      Method: 'Ground boom',
      Profile: 'Low-drift nozzles',
      'Suitable windows': expect.stringMatching(/^8:00\sAM → 9:00\sAM$/),
      'Time zone': 'America/Argentina/Buenos_Aires',
      'Shared at': '2027-01-09 08:00',
      'Forecast fetched at': '2027-01-09 07:00',
      Note: 'Start on the west side.',
      Product: 'Azoxystrobin 25 SC',
      Rate: '0.5 L/ha',
      'Area treated (ha)': '4.6',
      Operator: 'Crew 2',
      Start: '08:00',
      End: '09:00',
      'Measured wind (km/h)': '8',
      'Measured wind from': 'W',
      'Measured temperature (°C)': '19',
      'Measured humidity (%)': '68',
      'Measured Delta T (°C)': '3.9',
      'Forecast period': expect.stringMatching(/^8:00\sAM → 9:00\sAM$/),
      'Suitable (h)': '1',
      'Caution (h)': '0',
      'Not suitable (h)': '0',
      Reasons: '',
      'Forecast max. wind (km/h)': '6',
      'Forecast max. gust (km/h)': '10',
      'Forecast min. temperature (°C)': '18',
      'Forecast max. temperature (°C)': '18',
      'Forecast min. humidity (%)': '60',
      'Forecast min. Delta T (°C)': '4.8',
      'Forecast max. Delta T (°C)': '4.8',
      'Forecast rain (mm)': '0',
    },
  ]);
});

it('summarizes the whole day when no times are recorded', async () => {
  const report = buildDayReport({
    getValues: (hourIndex) => (hourIndex < 3 ? { rainMm: 1.1 } : {}),
  });
  expect(await exportRows([buildRecord({}, report)])).toMatchObject([
    { 'Suitable (h)': '21', 'Not suitable (h)': '3', Reasons: 'rain', 'Forecast rain (mm)': '3.3' },
  ]);
});

it('converts the values to the units in the headers', async () => {
  expect(await exportRows([FULL_RECORD], buildI18n(US_UNITS))).toMatchObject([
    {
      'Area treated (ac)': '11.37',
      'Measured wind (mph)': '5',
      'Measured temperature (°F)': '66.2',
      'Forecast max. Delta T (°F)': '8.6',
      'Forecast rain (in)': '0',
    },
  ]);
});

it('never writes rain above zero as zero', async () => {
  const report = buildDayReport({ hourCount: 1, getValues: () => ({ rainMm: 0.01 }) });
  expect(await exportRows([buildRecord({}, report)], buildI18n(US_UNITS))).toMatchObject([
    { 'Forecast rain (in)': '0.0004' },
  ]);
});

it('reports the wind at 120 m for a mapping flight', async () => {
  const report = buildDayReport({}, buildField({ methodId: 'drone_mapping' }));
  expect(await exportRows([buildRecord({}, report)])).toMatchObject([
    { 'Forecast max. wind (km/h)': '12' },
  ]);
});

it.each([
  ['is unreadable', null],
  ['has no data', buildDayReport({ getValues: () => NULL_VALUES })],
])('leaves the forecast values empty when the snapshot %s', async (_, snapshot) => {
  expect(await exportRows([{ ...FULL_RECORD, snapshot }])).toMatchObject([
    { Product: 'Azoxystrobin 25 SC', 'Forecast max. wind (km/h)': '', 'Forecast rain (mm)': '' },
  ]);
});

it('orders the rows by day and then by the time of sharing', async () => {
  const rows = await exportRows([
    buildRecord({ note: 'third', localDay: 2, sharedAt: getHourTime(2) }),
    buildRecord({ note: 'second', localDay: 2, sharedAt: getHourTime(1) }),
    buildRecord({ note: 'first', localDay: 1, sharedAt: getHourTime(3) }),
  ]);
  expect(rows.map((row) => row.Note)).toEqual(['first', 'second', 'third']);
});

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1', '\t=1', '=1\n2'])(
  'keeps %j as text in every free-text column',
  async (text) => {
    const record = buildRecord(
      {
        fieldName: text,
        note: text,
        zone: { name: text, fallbackOffsetMinutes: 0 },
        application: { product: text, rate: text, operator: text },
      },
      { ...buildDayReport(), profile: { preset: 'custom', name: text } },
    );
    const [row] = await exportRows([record]);
    for (const header of ['Field', 'Profile', 'Time zone', 'Note', 'Product', 'Rate', 'Operator']) {
      expect(row).toHaveProperty(header, `'${text}`);
    }
  },
);

describe.each(LANGUAGES)('in %s', (lang) => {
  const i18n = buildI18n({ lang });

  it('starts with a byte-order mark and uses the list separator of the language', async () => {
    const text = await formatLogAsCsv([FULL_RECORD], i18n);
    expect(text[0]).toBe('\uFEFF');
    expect(Papa.parse(text).meta.delimiter).toBe(lang === 'en' ? ',' : ';');
  });

  it('has a distinct header for every column', async () => {
    const [row] = await exportRows([FULL_RECORD], i18n);
    expect(Object.keys(row!)).toHaveLength(COLUMN_COUNT);
  });

  it('writes a negative number with the decimal mark and no apostrophe', async () => {
    const [row] = await exportRows([buildRecord({ application: { tempC: -2.5 } })], i18n);
    expect(row![`${i18n.t('csv.measuredTemperature')} (°C)`]).toBe(lang === 'en' ? '-2.5' : '-2,5');
  });

  it('keeps quotes, separators and line breaks inside their cell', async () => {
    const note = '"Lot 4", north; south\r\nsecond line\nthird 🌱';
    const rows = await exportRows([buildRecord({ note })], i18n);
    expect(rows).toMatchObject([{ [i18n.t('report.note')]: note }]);
  });

  it('keeps its columns in a spreadsheet that splits at both commas and semicolons', async () => {
    const text = await formatLogAsCsv([{ ...FULL_RECORD, note: 'north;=1+1' }], i18n);
    const unquotedText = text.split('\r\n')[1]!.replace(/"[^"]*"/g, '');
    expect(unquotedText.split(/[,;]/)).toHaveLength(COLUMN_COUNT);
  });
});
