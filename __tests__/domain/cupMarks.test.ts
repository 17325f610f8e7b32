import { CUP_INDEXES, toggleCupMark, toggleDefectType } from '../../domain/cupMarks';

function toggleDefectiveCups(cupIndexes, nonUniform = []) {
  const fields = { cups: { nonUniform, defective: [] }, defectTypes: ['moldy'] };
  return cupIndexes.reduce((result, index) => toggleCupMark(result, 'defective', index), fields);
}

test('a taint replaces a fault on the same cup only', () => {
  const fields = { cups: { tainted: [], faulty: [0, 1] }, defectTypes: [] };
  expect(toggleCupMark(fields, 'tainted', 1).cups).toEqual({ tainted: [1], faulty: [0] });
});

test.each([
  ['a defective cup is non-uniform', [3], [3]],
  ['five defective cups are uniform', CUP_INDEXES, []],
  ['four of five defective cups are non-uniform again', [...CUP_INDEXES, 0], [1, 2, 3, 4]],
])('%s', (_, cupIndexes, expectedCups) => {
  expect(toggleDefectiveCups(cupIndexes).cups.nonUniform).toEqual(expectedCups);
});

test('the non-uniform mark of a defective cup cannot be removed', () => {
  expect(toggleCupMark(toggleDefectiveCups([3]), 'nonUniform', 3).cups.nonUniform).toEqual([3]);
});

test('removing the last defective cup clears the defect types', () => {
  expect(toggleDefectiveCups([3, 3]).defectTypes).toEqual([]);
});

test('removing a defective cup keeps the marks of other cups', () => {
  expect(toggleDefectiveCups([3, 3], [0]).cups).toEqual({ defective: [], nonUniform: [0] });
});

test('the last defect type cannot be removed', () => {
  expect(toggleDefectType(['moldy', 'potato'], 'moldy')).toEqual(['potato']);
  expect(toggleDefectType(['potato'], 'potato')).toEqual(['potato']);
});
