/** Includes the apostrophe, so that removing one leading apostrophe always restores the text. */
const FORMULA_START_PATTERN = /^(\s*[=+\-@]|[\t\n'])/;
const CONSTANT_PATTERN = /^(true|false|истина|ложь|#\S+[!?]|#n\/a|#н\/д)$/i;
const NUMERIC_PATTERN = /^[\d\s.,:/%$€£₽()+-]+$/;

/** The letters that English or Russian Excel accepts within a number, a date or a time. */
const NUMERIC_WORD_PATTERN = new RegExp(
  [
    'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t(ember)?)?',
    'oct(ober)?|nov(ember)?|dec(ember)?',
    'янв(ар[ья])?|фев(р(ал[ья])?)?|мар(та?)?|апр(ел[ья])?|ма[йя]|ию[нл][ья]?|авг(уста?)?',
    'сен(т(ябр[ья])?)?|окт(ябр[ья])?|ноя(бр[ья])?|дек(абр[ья])?',
    '\\de(?=[+-]?\\d)|\\d ?[ap]m$|\\d [ap]$',
  ].join('|'),
  'gi',
);

function isParsedAsValue(text: string): boolean {
  return (
    CONSTANT_PATTERN.test(text) ||
    (/\d/.test(text) && NUMERIC_PATTERN.test(text.replace(NUMERIC_WORD_PATTERN, '0')))
  );
}

/**
 * Prefixes an apostrophe to text that a spreadsheet would evaluate (`=1+1`) or convert (`007`,
 * `3-12`, `MAR-1`), and reduces line breaks to LF, the only one that Excel accepts in a cell.
 * Papa Parse's `escapeFormulae` applies to every column, so it would also escape real numbers.
 */
export function escapeSpreadsheetText(rawText: string): string {
  const text = rawText.replace(/\r\n?/g, '\n');
  return FORMULA_START_PATTERN.test(text) || isParsedAsValue(text) ? `'${text}` : text;
}
