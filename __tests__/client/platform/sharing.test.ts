import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';
import { Dirs } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-file-access', () => {
  const { appendFile, rename, unlink, writeFile } = jest.requireActual('node:fs/promises');
  return { Dirs: {}, FileSystem: { appendFile, mv: rename, unlink, writeFile } };
});

// Only the native half of react-native-share is mocked, and it must exist before the import.
const openNativeShareSheet = jest.fn();
NativeModules.RNShare = { getConstants: () => ({}), open: openNativeShareSheet };
const { sharing } = jest.requireActual('../../../src/platform/sharing');

const CSV_FILE = { fileName: 'scores.csv', mimeType: 'text/csv' };

function getSharedPath() {
  return fileURLToPath(openNativeShareSheet.mock.lastCall[0].urls[0]);
}

beforeEach(() => {
  Dirs.CacheDir = mkdtempSync(join(tmpdir(), 'cupmark-sharing-'));
  openNativeShareSheet.mockReset().mockResolvedValue({ success: true });
});

afterEach(() => rmSync(Dirs.CacheDir, { recursive: true }));

test('resolves when the user dismisses the share sheet', async () => {
  openNativeShareSheet.mockResolvedValue({ success: false });

  await expect(sharing.shareText('K7QM-4XTD')).resolves.toBeUndefined();
});

test('rejects when the share sheet fails to open', async () => {
  openNativeShareSheet.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareText('K7QM-4XTD')).rejects.toThrow('not_available');
});

test('shares the appended bytes unchanged when a chunk ends inside a character', async () => {
  const bytes = Buffer.from('\uFEFFКения;8,25');
  const file = await sharing.createFile(CSV_FILE);

  await file.append(bytes.subarray(0, 4));
  await file.append(bytes.subarray(4));
  await file.share();

  expect(readFileSync(getSharedPath())).toEqual(bytes);
});

test('truncates an earlier export with the same name', async () => {
  writeFileSync(join(Dirs.CacheDir, CSV_FILE.fileName), 'earlier rows');

  const file = await sharing.createFile(CSV_FILE);
  await file.share();

  expect(readFileSync(getSharedPath(), 'utf8')).toBe('');
});

test('deletes a discarded file', async () => {
  const file = await sharing.createFile(CSV_FILE);

  await file.discard();

  expect(existsSync(join(Dirs.CacheDir, CSV_FILE.fileName))).toBe(false);
});

test('shares a PDF under its file name, with reserved characters replaced', async () => {
  const filePath = join(Dirs.CacheDir, 'generated.pdf');
  writeFileSync(filePath, '%PDF');
  generatePDF.mockResolvedValue({ filePath });

  await sharing.sharePdf({ fileName: 'Кения 11/01 #2 100%.pdf', html: '<p>Report</p>' });

  expect(getSharedPath()).toBe(join(Dirs.CacheDir, 'Кения 11_01 _2 100%.pdf'));
  expect(readFileSync(getSharedPath(), 'utf8')).toBe('%PDF');
});
