import { isValid } from 'date-fns/isValid';
import * as v from 'valibot';

import { parseCalendarDate } from './calendarDate';
import { parseInviteCode } from './inviteCode';
import { LIMITS, MAX_EMAIL_LENGTH } from './limits';
import { encodeIssue } from './validationIssue';

interface Range {
  min: number;
  max: number;
}

export const REQUIRED_MESSAGE = encodeIssue({ code: 'required' });

/** An integer part with optional grouping spaces, then an optional decimal comma or point. */
const NUMBER_PATTERN = /^-?(\d*|\d{1,3}(\s\d{3})+)([.,]\d*)?$/;

const INVALID_DATE_MESSAGE = encodeIssue({ code: 'invalidDate' });

const trimmedTextSchema = v.pipe(v.string(REQUIRED_MESSAGE), v.trim());

function limitLength(textSchema: v.GenericSchema<string>, { min, max }: Range) {
  const tooShortMessage = min > 1 ? encodeIssue({ code: 'tooShort', min }) : REQUIRED_MESSAGE;
  return v.pipe(
    textSchema,
    v.minCodePoints(min, tooShortMessage),
    v.maxCodePoints(max, encodeIssue({ code: 'tooLong', max })),
  );
}

export function createTextSchema(length: Range) {
  return limitLength(v.pipe(trimmedTextSchema, v.normalize('NFC')), length);
}

function parseNumberText(text: string): number {
  // Adding 0 turns -0, which Firestore stores as a double, into 0.
  return NUMBER_PATTERN.test(text) ? Number(text.replace(/\s/g, '').replace(',', '.')) + 0 : NaN;
}

/** A form holds a number as text, and a callable receives it as a number. */
const numberTextSchema = v.pipe(
  v.union([v.string(), v.number()], REQUIRED_MESSAGE),
  v.toString(),
  v.trim(),
  v.nonEmpty(REQUIRED_MESSAGE),
  v.check(text => !Number.isNaN(parseNumberText(text)), encodeIssue({ code: 'notNumber' })),
);

function parseIntoRange(textSchema: v.GenericSchema<string | number, string>, { min, max }: Range) {
  const message = encodeIssue({ code: 'outOfRange', min, max });
  return v.pipe(
    textSchema,
    v.transform(parseNumberText),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export function createDecimalSchema(range: Range) {
  return parseIntoRange(numberTextSchema, range);
}

/** Refuses any comma or point, because `1,000` is one thousand or one depending on the locale. */
export function createIntegerSchema(range: Range) {
  return parseIntoRange(
    v.pipe(numberTextSchema, v.regex(/^[^.,]*$/, encodeIssue({ code: 'notInteger' }))),
    range,
  );
}

export const calendarDateSchema = v.pipe(
  v.string(REQUIRED_MESSAGE),
  v.nonEmpty(REQUIRED_MESSAGE),
  v.isoDate(INVALID_DATE_MESSAGE),
  // `isoDate` accepts the 31st of every month.
  v.check(date => isValid(parseCalendarDate(date)), INVALID_DATE_MESSAGE),
);

export const emailSchema = v.pipe(
  createTextSchema({ min: 1, max: MAX_EMAIL_LENGTH }),
  v.toLowerCase(),
  v.regex(
    /^[^\s@,;:<>()"]+@([^\s@,;:<>()".]+\.)+[^\s@,;:<>()".]+$/,
    encodeIssue({ code: 'invalidEmail' }),
  ),
);

/** Passwords are not trimmed: a space is a valid character. */
export const newPasswordSchema = limitLength(v.string(), LIMITS.password);
export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty(REQUIRED_MESSAGE));

export const displayNameSchema = createTextSchema(LIMITS.displayName);
export const companyNameSchema = createTextSchema(LIMITS.companyName);

export const packCodeSchema = limitLength(
  v.pipe(trimmedTextSchema, v.toUpperCase(), v.normalize('NFC')),
  LIMITS.packCode,
);

export const inviteCodeSchema = v.pipe(
  trimmedTextSchema,
  v.nonEmpty(REQUIRED_MESSAGE),
  v.transform(parseInviteCode),
  v.string(encodeIssue({ code: 'invalidInviteCode' })),
);
