import * as v from 'valibot';
import { INITIAL_DEFAULTS } from '../../domain/documentBuilders';
import * as forms from '../../domain/formSchemas';
import { decodeIssue } from '../../domain/validationIssue';

/** Returns the code of each field's first issue. */
function getIssueCodes(schema, input) {
  const issues = [...(v.safeParse(schema, input, { abortPipeEarly: true }).issues ?? [])].reverse();
  return Object.fromEntries(
    issues.map(({ path, message }) => [path[0].key, decodeIssue(message).code]),
  );
}

test.each([
  [{}, {}],
  [{ roastDate: '2024-03-11' }, { roastDate: 'futureDate' }],
  [{ roastDate: '2023-02-29' }, { roastDate: 'invalidDate' }],
  [{ roastDate: '' }, { roastDate: 'required' }],
  [{ remainingG: '1001' }, { remainingG: 'exceedsWeight' }],
  [
    { packCode: '', remainingG: '1001' },
    { packCode: 'required', remainingG: 'exceedsWeight' },
  ],
  [{ weightG: '1,000' }, { weightG: 'notInteger' }],
  [{ weightG: '' }, { weightG: 'required' }],
  [{ weightG: '0' }, { weightG: 'outOfRange' }],
])('a pack with %j has the issues %j', (change, expected) => {
  const pack = { packCode: 'a', roastDate: '2024-03-10', weightG: '1 000', remainingG: '900' };
  const schema = forms.createPackSchema(() => '2024-03-10');
  expect(getIssueCodes(schema, { ...pack, ...change })).toEqual(expected);
});

test('an empty bean names each required field', () => {
  const bean = { name: ' ', originCountry: '', region: '', lot: '', grindProfile: '', notes: '' };
  expect(getIssueCodes(forms.beanSchema, bean)).toEqual({
    name: 'required',
    originCountry: 'required',
    process: 'required',
    roastProfile: 'required',
  });
});

test('typed defaults parse to numbers', () => {
  const typedFields = { cupsPerSample: '5', ratioGPer100ml: '5,5', waterTempC: ' 93' };
  expect(v.parse(forms.defaultsSchema, { ...INITIAL_DEFAULTS, ...typedFields })).toEqual(
    INITIAL_DEFAULTS,
  );
});

test.each([
  ['40 samples', { packIds: Array(40).fill('pack') }, {}],
  ['41 samples', { packIds: Array(41).fill('pack') }, { packIds: 'tooManySamples' }],
  ['no samples', { packIds: [] }, { packIds: 'noSamples' }],
  [
    '31 participants',
    { participantIds: Array(31).fill('user') },
    { participantIds: 'tooManyParticipants' },
  ],
  [
    'no acidity',
    { attributes: ['aroma', 'body', 'flavor'] },
    { attributes: 'missingRequiredAttributes' },
  ],
  ['11 cups', { cupsPerSample: '11' }, { cupsPerSample: 'outOfRange' }],
  ['79 °C', { waterTempC: '79' }, { waterTempC: 'outOfRange' }],
  ['an 81-character title', { title: 'x'.repeat(81) }, { title: 'tooLong' }],
])('a session with %s has the expected issues', (_description, change, expected) => {
  const session = {
    ...INITIAL_DEFAULTS,
    title: 'Morning table',
    date: '2024-03-10',
    packIds: ['pack'],
    blind: false,
    shared: true,
    participantIds: ['user'],
  };
  expect(getIssueCodes(forms.sessionSchema, { ...session, ...change })).toEqual(expected);
});

test('an invite cannot make an owner', () => {
  const invite = { email: 'chief@example.com', role: 'owner' };
  expect(getIssueCodes(forms.inviteSchema, invite)).toEqual({ role: 'required' });
});
