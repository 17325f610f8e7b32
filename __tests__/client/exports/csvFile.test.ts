import fc from 'fast-check';

import { encodeHeader, encodeRows } from '../../../src/exports/csv/csvFormat';
import { shareCsv } from '../../../src/exports/csv/shareCsv';
import { getFileName } from '../../../src/exports/fileName';
import { parseCsv } from '../../support/exportedFiles';

const COLUMNS = [
  ['Cell', cell => cell],
  ['End', () => 'end'],
];

function roundTripCell(cell, decimalSeparator = '.') {
  const content = Buffer.concat([
    encodeHeader(COLUMNS),
    encodeRows(COLUMNS, [cell], decimalSeparator),
  ]);
  return parseCsv(content)[0].Cell;
}

test('a file starts with the UTF-16LE byte order mark', () => {
  expect([...encodeHeader(COLUMNS).slice(0, 4)]).toEqual([0xff, 0xfe, 0x43, 0x00]);
});

test.each(
  [
    ['=1+1', ' =1+1', '+7', '-A1', '@SUM(A1)', '=1+1\nsecond line', "'quoted'"],
    ['007', '3-12', '12/3', '1.5', '1,5', '1E5', '50%', '12:30', '2 pm', '12345678901234567890'],
    ['MAR-1', '1 September', 'МАР-1', '5 мая', 'TRUE', 'ЛОЖЬ', '#N/A', '#REF!'],
  ].flat(),
)('%j gets an apostrophe', text => {
  expect(roundTripCell(text)).toBe(`'${text}`);
});

test.each(['Кения; "АА"', '<img src=x>', 'a\tb\nc', 'GH-031', 'E-12', 'Decaf 2', 'May', '#1, #3'])(
  '%j is written unchanged',
  text => {
    expect(roundTripCell(text)).toBe(text);
  },
);

test('line breaks within a cell become LF', () => {
  expect(roundTripCell('a\r\nb\rc')).toBe('a\nb\nc');
});

test('removing one leading apostrophe restores any text', () => {
  const unit = fc.constantFrom(...'\t\n "\';,=+-@.1eЯ☕😀');
  fc.assert(
    fc.property(fc.string({ unit }), text => roundTripCell(text).replace(/^'/, '') === text),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['.', ','])('a number is written with the decimal separator %j', separator => {
  expect(roundTripCell(8.25, separator)).toBe(`8${separator}25`);
});

test('a file name fits 255 bytes for the longest title', () => {
  expect(Buffer.byteLength(getFileName('2026-01-01', '😀'.repeat(80), 'csv'))).toBeLessThan(255);
});

describe('shareCsv', () => {
  function startExport(pages, signal) {
    const file = { append: jest.fn(), share: jest.fn(), discard: jest.fn() };
    const csv = { fileName: 'a.csv', columns: COLUMNS, decimalSeparator: '.', pages, signal };
    return { file, result: shareCsv({ createFile: async () => file }, csv) };
  }

  test('discards the file when a page fails', async () => {
    async function* readPages() {
      yield ['a'];
      throw new Error('read failed');
    }
    const { file, result } = startExport(readPages());

    await expect(result).rejects.toThrow('read failed');
    expect(file.discard).toHaveBeenCalledTimes(1);
    expect(file.share).not.toHaveBeenCalled();
  });

  test('reads no further page after an abort', async () => {
    const controller = new AbortController();
    const readNextPage = jest.fn();
    async function* readPages() {
      controller.abort();
      yield ['a'];
      yield readNextPage();
    }
    const { file, result } = startExport(readPages(), controller.signal);
    await result;
    await new Promise(resolve => setTimeout(resolve));

    expect(readNextPage).not.toHaveBeenCalled();
    expect(file.discard).toHaveBeenCalledTimes(1);
    expect(file.share).not.toHaveBeenCalled();
  });
});
