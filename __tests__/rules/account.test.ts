import { createDefaults, MEMBERS, NOW, toSet } from './support/documents';
import { setUpRules } from './support/environment';

const rules = setUpRules('account');

describe('the own member document', () => {
  test.each([
    [true, { displayName: 'Я'.repeat(60) }],
    [true, {}],
    [false, { displayName: 'x'.repeat(61) }],
    [false, { displayName: '' }],
    [false, { displayName: 7 }],
    [false, { role: 'owner' }],
    [false, { role: 'chief', displayName: 'Promoted' }],
    [false, { companyId: 'other-roastery' }],
    [false, { email: 'owner@example.com' }],
    [false, { isPremium: true }],
  ])('is writable: %s, with %j', async (expected, change) => {
    const write = toSet('members', { ...MEMBERS.participant, ...change });
    expect(await rules.canWrite('participant', write)).toBe(expected);
  });

  test('cannot be renamed by an owner', async () => {
    const write = toSet('members', { ...MEMBERS.participant, displayName: 'Renamed' });
    expect(await rules.canWrite('owner', write)).toBe(false);
  });
});

describe('defaults', () => {
  const defaults = createDefaults('participant');

  beforeAll(() => rules.seed(toSet('defaults', defaults)));

  test.each([
    [true, {}],
    [true, { cupsPerSample: 1, ratioGPer100ml: 1, waterTempC: 80 }],
    [true, { cupsPerSample: 10, ratioGPer100ml: 20, waterTempC: 100 }],
    [true, { form: 'cva', attributes: ['aroma', 'acidity', 'body'] }],
    [false, { cupsPerSample: 0 }],
    [false, { cupsPerSample: 11 }],
    [false, { cupsPerSample: 2.5 }],
    [false, { ratioGPer100ml: 0.9 }],
    [false, { ratioGPer100ml: 20.1 }],
    [false, { ratioGPer100ml: NaN }],
    [false, { waterTempC: 79 }],
    [false, { waterTempC: 101 }],
    [false, { grindProfile: 'x'.repeat(121) }],
    [false, { form: 'coe' }],
    [false, { attributes: ['aroma', 'acidity', 'flavor'] }],
    [false, { attributes: ['aroma', 'acidity', 'body', 'body'] }],
    [false, { attributes: ['aroma', 'acidity', 'body', 'mouthfeel'] }],
    [false, { userId: 'owner' }],
    [false, { updatedAt: NOW - 1 }],
  ])('are writable: %s, with %j', async (expected, change) => {
    const write = toSet('defaults', { ...defaults, ...change });
    expect(await rules.canWrite('participant', write)).toBe(expected);
  });

  test('need exactly their fields and types', async () => {
    expect(await rules.findAcceptedMalformations('participant', 'defaults', defaults)).toEqual([]);
  });
});
