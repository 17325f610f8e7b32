import { createSearchMatcher, normalizeSearchText } from '../../domain/searchText';

test.each([
  ['HUILA', 'Huila', true],
  ['narino', 'Nariño', true],
  ['Tarrazú', 'tarrazu', true],
  ['темная', 'Тёмная', true],
  ['ТЁМНАЯ', 'темная', true],
  ['йемен', 'Йемен', true],
  ['мои', 'мой', false],
  [' washed  guji ', 'Guji Hambela washed', true],
  ['guji natural', 'Guji Hambela washed', false],
  ['.*', 'Guji', false],
  ['', 'Guji', true],
])('the query %j matches %j: %s', (query, text, expected) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(expected);
});
