import * as v from 'valibot';
import { getPackCodeId } from '../../domain/documentIds';
import * as fields from '../../domain/fieldSchemas';
import { formatInviteCode, getInviteAppLink } from '../../domain/inviteCode';
import { LIMITS } from '../../domain/limits';
import { decodeIssue } from '../../domain/validationIssue';

/** Returns the parsed value, or the first issue, which is the one that a field displays. */
function parseField(schema, input) {
  const { output, issues } = v.safeParse(schema, input);
  return issues ? decodeIssue(issues[0].message) : output;
}

const REQUIRED = { code: 'required' };
const NOT_NUMBER = { code: 'notNumber' };
const NOT_INTEGER = { code: 'notInteger' };

test.each([
  ['5,5', 5.5],
  [' 5.5 ', 5.5],
  ['5,', 5],
  [5.5, 5.5],
  ['1', 1],
  ['20', 20],
  ['20,1', { code: 'outOfRange', min: 1, max: 20 }],
  [',5', { code: 'outOfRange', min: 1, max: 20 }],
  ['  ', REQUIRED],
  [',', NOT_NUMBER],
  ['-', NOT_NUMBER],
  ['5 5', NOT_NUMBER],
  ['1:16', NOT_NUMBER],
  ['5,5,5', NOT_NUMBER],
  ['1e1', NOT_NUMBER],
])('the ratio %j gives %j', (input, expected) => {
  expect(parseField(fields.createDecimalSchema(LIMITS.ratioGPer100ml), input)).toEqual(expected);
});

test.each([
  ['250', 250],
  ['1 000', 1000],
  ['1\u00a0000', 1000],
  ['100\u202f000', 100_000],
  ['1,000', NOT_INTEGER],
  ['250.5', NOT_INTEGER],
  ['250 g', NOT_NUMBER],
  ['0x10', NOT_NUMBER],
  ['', REQUIRED],
  ['0', { code: 'outOfRange', min: 1, max: 100_000 }],
  ['-5', { code: 'outOfRange', min: 1, max: 100_000 }],
  ['100001', { code: 'outOfRange', min: 1, max: 100_000 }],
])('the weight %j gives %j', (input, expected) => {
  expect(parseField(fields.createIntegerSchema(LIMITS.weightG), input)).toEqual(expected);
});

test('a remainingG of -0 gives 0, which Firestore stores as an integer', () => {
  expect(parseField(fields.createIntegerSchema(LIMITS.remainingG), '-0')).toBe(0);
});

test.each([
  ['lot-1', 'LOT-1'],
  [' LOT-1 ', 'LOT-1'],
  ['партия 5/ё', 'ПАРТИЯ 5/Ё'],
  ['cafe\u0301', 'CAF\u00c9'],
  [' ', REQUIRED],
  ['x'.repeat(31), { code: 'tooLong', max: 30 }],
])('the pack code %j gives %j', (input, expected) => {
  expect(parseField(fields.packCodeSchema, input)).toEqual(expected);
});

test('a pack code id has no slash', () => {
  expect(getPackCodeId('bean', 'Я/1')).toBe('bean_D0AF2F31');
});

test.each([
  'ABCD2345',
  ' abcd 2345\n',
  'abcd–2345',
  formatInviteCode('ABCD2345'),
  getInviteAppLink('ABCD2345'),
  'https://example.com/openInvite?code=ABCD2345&language=ru',
  'Join us: cupmark://invite/abcd2345.',
])('the invite code is read from %j', input => {
  expect(parseField(fields.inviteCodeSchema, input)).toBe('ABCD2345');
});

test.each(['ABCD234', 'ABCD23456', 'ЖЖЖЖ2345', 'https://example.com/', 'cupmark://invite/AB'])(
  '%j is not an invite code',
  input => {
    expect(parseField(fields.inviteCodeSchema, input)).toEqual({ code: 'invalidInviteCode' });
  },
);

test.each([
  [' Owner@Example.COM ', 'owner@example.com'],
  ["o'w+cups@mail.example.com", "o'w+cups@mail.example.com"],
  ['шеф@пример.рф', 'шеф@пример.рф'],
  ['', REQUIRED],
])('the e-mail %j gives %j', (input, expected) => {
  expect(parseField(fields.emailSchema, input)).toEqual(expected);
});

test.each([
  'owner',
  'owner@example',
  'owner@example,com',
  'owner@example..com',
  'owner@.example.com',
  'owner@example.com.',
  'owner@example.com, chief@example.com',
  'owner@example.com\r\nBcc: chief@example.com',
])('%j is not an e-mail', input => {
  expect(parseField(fields.emailSchema, input)).toEqual({ code: 'invalidEmail' });
});

test.each([
  [' pass ', ' pass '],
  ['12345', { code: 'tooShort', min: 6 }],
])('the new password %j gives %j', (input, expected) => {
  expect(parseField(fields.newPasswordSchema, input)).toEqual(expected);
});

test.each([
  ['  Test Roastery ', 'Test Roastery'],
  [' A ', { code: 'tooShort', min: 2 }],
  ['x'.repeat(61), { code: 'tooLong', max: 60 }],
])('the company name %j gives %j', (input, expected) => {
  expect(parseField(fields.companyNameSchema, input)).toEqual(expected);
});
