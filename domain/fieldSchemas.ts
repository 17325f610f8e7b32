import * as z from 'zod/mini';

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

function createLengthChecks({ min, max }: Range) {
  const tooShortMessage = min > 1 ? encodeIssue({ code: 'tooShort', min }) : REQUIRED_MESSAGE;
  return [
    z.minLength(min, tooShortMessage),
    z.maxLength(max, encodeIssue({ code: 'tooLong', max })),
  ];
}

export function createTextSchema(length: Range) {
  return z
    .string(REQUIRED_MESSAGE)
    .check(z.trim(), z.normalize('NFC'), ...createLengthChecks(length));
}

function parseNumberText(text: string): number {
  // Adding 0 turns -0, which Firestore stores as a double, into 0.
  return NUMBER_PATTERN.test(text) ? Number(text.replace(/\s/g, '').replace(',', '.')) + 0 : NaN;
}

const numberTextSchema = z.coerce.string<string>().check(
  z.trim(),
  z.minLength(1, REQUIRED_MESSAGE),
  z.refine(text => !Number.isNaN(parseNumberText(text)), encodeIssue({ code: 'notNumber' })),
);

function parseIntoRange(textSchema: typeof numberTextSchema, { min, max }: Range) {
  const message = encodeIssue({ code: 'outOfRange', min, max });
  return z.pipe(
    z.pipe(textSchema, z.transform(parseNumberText)),
    z.number(message).check(z.gte(min, message), z.lte(max, message)),
  );
}

export function createDecimalSchema(range: Range) {
  return parseIntoRange(numberTextSchema, range);
}

/** Refuses any comma or point, because `1,000` is one thousand or one depending on the locale. */
export function createIntegerSchema(range: Range) {
  const integerCheck = z.regex(/^[^.,]*$/, encodeIssue({ code: 'notInteger' }));
  return parseIntoRange(numberTextSchema.check(integerCheck), range);
}

export const calendarDateSchema = z
  .string(REQUIRED_MESSAGE)
  .check(
    z.minLength(1, REQUIRED_MESSAGE),
    z.regex(z.regexes.date, encodeIssue({ code: 'invalidDate' })),
  );

export const emailSchema = createTextSchema({ min: 1, max: MAX_EMAIL_LENGTH }).check(
  z.toLowerCase(),
  z.regex(
    /^[^\s@,;:<>()"]+@([^\s@,;:<>()".]+\.)+[^\s@,;:<>()".]+$/,
    encodeIssue({ code: 'invalidEmail' }),
  ),
);

/** Passwords are not trimmed: a space is a valid character. */
export const newPasswordSchema = z.string().check(...createLengthChecks(LIMITS.password));
export const currentPasswordSchema = z.string().check(z.minLength(1, REQUIRED_MESSAGE));

export const displayNameSchema = createTextSchema(LIMITS.displayName);
export const companyNameSchema = createTextSchema(LIMITS.companyName);

export const packCodeSchema = z
  .string(REQUIRED_MESSAGE)
  .check(z.trim(), z.toUpperCase(), z.normalize('NFC'), ...createLengthChecks(LIMITS.packCode));

export const inviteCodeSchema = z.pipe(
  z.pipe(
    z.string().check(z.trim(), z.minLength(1, REQUIRED_MESSAGE)),
    z.transform(parseInviteCode),
  ),
  z.string(encodeIssue({ code: 'invalidInviteCode' })),
);
