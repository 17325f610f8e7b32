import { buildOwnership, INITIAL_DEFAULTS } from '../../domain/documentBuilders';
import { FORM_DEFINITIONS } from '../../domain/scoring';
import { buildDraftSession } from '../../domain/sessionBuilder';

const ownership = buildOwnership('session', { userId: 'chief', companyId: 'roastery' }, 1000);

/** Each character of `beanIds` is one sample of that bean. */
function buildDraft(fields, beanIds = 'aab', previous = undefined) {
  const sources = [...beanIds].map(id => ({ bean: { id }, pack: { id: `pack-${id}` } }));
  const sharing = { blind: false, shared: true, participantIds: ['barista', 'chief'] };
  return buildDraftSession(
    ownership,
    { ...INITIAL_DEFAULTS, ...sharing, ...fields },
    sources,
    previous,
  );
}

const getBeanOrder = ({ samples }) => samples.map(sample => sample.beanId).join('');

describe('buildDraftSession', () => {
  test('keeps the sample order', () => {
    expect(getBeanOrder(buildDraft({}, 'baab'))).toBe('baab');
  });

  test('counts distinct beans', () => {
    expect(buildDraft({}, 'baab').session.beanCount).toBe(2);
  });

  test('conceals nothing without blind', () => {
    expect(buildDraft({}).session).toMatchObject({ sampleCodes: [], concealed: false });
  });

  test.each([
    [true, ['chief', 'barista']],
    [false, ['chief']],
  ])('with shared %s has the participants and viewers %j', (shared, expected) => {
    const { session, samples } = buildDraft({ shared });
    expect(session.participantIds).toEqual(expected);
    expect(samples[0].viewerIds).toEqual(expected);
  });

  test("sorts standard attributes into the form's order", () => {
    const { session } = buildDraft({ attributes: ['body', 'aroma', 'acidity'] });
    expect(session.attributes).toEqual(['aroma', 'acidity', 'body']);
  });

  test.each(['sca2004', 'cva'])('fixes the attributes and five cups on %s', form => {
    const { attributes } = FORM_DEFINITIONS[form];
    const { session } = buildDraft({ form, cupsPerSample: 3 });
    expect(session).toMatchObject({ attributes, cupsPerSample: 5 });
  });
});

describe('a blind draft', () => {
  test('can have every permutation of its samples', () => {
    // 200 shuffles miss one of the six orders with a probability below 1e-15.
    const orders = Array.from({ length: 200 }, () =>
      getBeanOrder(buildDraft({ blind: true }, 'abc')),
    );
    expect(new Set(orders)).toEqual(new Set(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']));
  });

  test('gives 40 samples 40 distinct three-digit codes', () => {
    const { sampleCodes } = buildDraft({ blind: true }, 'a'.repeat(40)).session;
    expect(new Set(sampleCodes.filter(code => /^[1-9]\d\d$/.test(code))).size).toBe(40);
  });

  test('shows its samples to the creator alone', () => {
    for (const sample of buildDraft({ blind: true }).samples) {
      expect(sample).toMatchObject({ concealed: true, viewerIds: ['chief'] });
    }
  });

  test('does not expose a repeated pack through beanCount', () => {
    expect(buildDraft({ blind: true }).session.beanCount).toBe(3);
  });

  test('keeps its order and codes while its packs are the same', () => {
    const previous = buildDraft({ blind: true }, 'aabcdefghij');
    const draft = buildDraft({ blind: true, title: 'Renamed' }, 'jihgfedcbaa', previous);
    expect(getBeanOrder(draft)).toBe(getBeanOrder(previous));
    expect(draft.session.sampleCodes).toEqual(previous.session.sampleCodes);
  });

  test('generates new codes when a pack is replaced', () => {
    const previous = buildDraft({ blind: true }, 'abcdefgh');
    const { sampleCodes } = buildDraft({ blind: true }, 'abcdefgz', previous).session;
    expect(sampleCodes).not.toEqual(previous.session.sampleCodes);
  });

  test('does not keep the order that was visible before it became blind', () => {
    const beanIds = 'abcdefghijklmnopqrst';
    const draft = buildDraft({ blind: true }, beanIds, buildDraft({}, beanIds));
    expect(getBeanOrder(draft)).not.toBe(beanIds);
  });

  test('shares no sample id with an earlier version', () => {
    const sampleIds = [false, true].flatMap(blind => buildDraft({ blind }).session.sampleIds);
    expect(new Set(sampleIds).size).toBe(6);
  });
});
