import fc from 'fast-check';

import { MAX_BACKUP_MB, readBackup, serializeBackup } from '../../src/files/backup';
import { formatLogAsCsv } from '../../src/files/logCsv';
import { createI18n } from '../../src/i18n/createI18n';
import { FORMAT_VERSION } from '../../src/storage/document';
import { collectBackup, restoreBackup } from '../../src/store/backupActions';
import { generateMutations } from '../support/fileMutations';
import {
  FIXTURE_BACKUP,
  loadFixtureRecords,
  loadSavedRecords,
  openStores,
  readBackupContent,
} from '../support/storeFixtures';

const TEXT = JSON.stringify(FIXTURE_BACKUP);
const INDENTED_TEXT = JSON.stringify(FIXTURE_BACKUP, null, '\t');

describe('serializeBackup', () => {
  it('names the file type and the format version', async () => {
    expect(JSON.parse(serializeBackup(await loadFixtureRecords()))).toMatchObject({
      type: 'amaina-backup',
      formatVersion: FORMAT_VERSION,
    });
  });

  it('never writes the tier', async () => {
    expect(serializeBackup(await loadFixtureRecords())).not.toMatch(/isPro|proCheckedAt/);
  });
});

describe('readBackup', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${TEXT}`],
    ['indentation', INDENTED_TEXT],
    ['CRLF line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['UTF-16 encoding', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['escaped accents', TEXT.replaceAll('ñ', '\\u00f1')],
    [
      'reordered keys',
      JSON.stringify(Object.fromEntries(Object.entries(FIXTURE_BACKUP).reverse())),
    ],
    ['a tier typed into it', TEXT.replace('"lang"', '"isPro":true,"lang"')],
  ])('reads the same records from a file with %s', async (_, content) => {
    expect(await readBackupContent(content)).toEqual({ backup: await loadFixtureRecords() });
  });

  it.each([
    ['not_backup', 'an empty file', ''],
    ['not_backup', 'other JSON', '{"type":"FeatureCollection","features":[]}'],
    ['not_backup', 'an image', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0])],
    ['damaged', 'a truncated file', TEXT.slice(0, -1)],
    ['damaged', 'a missing section', JSON.stringify({ ...FIXTURE_BACKUP, profiles: undefined })],
    ['damaged', 'one invalid field', TEXT.replace('"lat":-33.8012', '"lat":-93.8012')],
    ['damaged', 'one invalid snapshot', TEXT.replace('"color":"green"', '"color":"blue"')],
    ['damaged', 'a corrupt application key', TEXT.replace('"product"', '"pr0duct"')],
    ['damaged', 'an entry id that is a path', TEXT.replace('"entry-1"', '"../fields"')],
    [
      'newer_version',
      'a later format',
      JSON.stringify({ type: 'amaina-backup', formatVersion: FORMAT_VERSION + 1 }),
    ],
  ])('returns %s for %s', async (error, _, content) => {
    expect(await readBackupContent(content)).toEqual({ error });
  });

  it('returns too_large without reading the file', async () => {
    const file = {
      name: 'video.mp4',
      sizeBytes: MAX_BACKUP_MB * 1024 * 1024 + 1,
      readBytes: jest.fn(),
    };
    expect(await readBackup(file)).toEqual({ error: 'too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('gives a named error, or records that restore, reload and export, for a mutated file', async () => {
    const outcomes = new Set<string>();
    const property = fc.asyncProperty(generateMutations(TEXT), async (bytes) => {
      const result = await readBackupContent(bytes);
      outcomes.add('error' in result ? result.error : 'restored');
      if ('error' in result) return;

      const { backend, stores } = await openStores();
      await restoreBackup(stores, result.backup, { includesSettings: true });
      const records = await loadSavedRecords(backend);
      expect(records).toEqual(await collectBackup(stores, records.createdAt));
      expect(await formatLogAsCsv(records.log, createI18n(records.settings))).not.toContain('NaN');
    });
    await fc.assert(property, { seed: 8, numRuns: 1000 });
    expect([...outcomes]).toEqual(expect.arrayContaining(['damaged', 'restored']));
  });
});
