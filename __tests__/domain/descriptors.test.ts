import {
  addDescriptor,
  countDescriptors,
  DESCRIPTORS_BY_GROUP,
  listDescriptors,
} from '../../domain/descriptors';
import { MAX_DESCRIPTOR_COUNT } from '../../domain/limits';
import { parseDescriptor } from '../../src/i18n/descriptorSearch';

describe('countDescriptors', () => {
  const getCounts = scores => countDescriptors(scores).map(({ key, count }) => [key, count]);

  test('counts a descriptor once per score', () => {
    const scores = [{ descriptors: [], customDescriptors: ['Свёкла', 'свекла'] }];
    expect(getCounts(scores)).toEqual([['custom:свекла', 1]]);
  });

  test('groups custom descriptors by their normalized text', () => {
    const scores = [
      { descriptors: ['plum'], customDescriptors: ['Свёкла'] },
      { descriptors: [], customDescriptors: ['СВЕКЛА'] },
    ];
    expect(getCounts(scores)).toEqual([
      ['custom:свекла', 2],
      ['listed:plum', 1],
    ]);
  });
});

test('an unknown id is listed as text', () => {
  expect(listDescriptors({ descriptors: ['yuzu'], customDescriptors: [] })).toEqual([
    { kind: 'custom', text: 'yuzu' },
  ]);
});

test('the limit applies to each kind separately', () => {
  const descriptors = Object.values(DESCRIPTORS_BY_GROUP).flat().slice(0, MAX_DESCRIPTOR_COUNT);
  const fields = { descriptors, customDescriptors: [] };
  expect(addDescriptor(fields, { kind: 'listed', id: 'ash' })).toBeNull();
  expect(addDescriptor(fields, { kind: 'custom', text: 'Rye' })).toEqual({
    descriptors,
    customDescriptors: ['Rye'],
  });
});

test.each(['black TEA', ' черный  чай '])('the typed name %p is the listed descriptor', text => {
  expect(parseDescriptor(text)).toEqual({ kind: 'listed', id: 'blackTea' });
});
