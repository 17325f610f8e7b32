import { CUP_INDEXES } from '../../domain/cupMarks';
import {
  calculateDeduction,
  calculateTotal,
  createInitialSheet,
  FORM_DEFINITIONS,
  getCupCount,
  getMaximumTotal,
  REQUIRED_ATTRIBUTES,
} from '../../domain/scoring';

/** A sheet whose values are as even as integers can be and add up to `valueSum`. */
function createSheet(form, valueSum, cups = {}) {
  const { attributes } = FORM_DEFINITIONS[form];
  const getValue = index => Math.floor((valueSum + index) / attributes.length);
  const values = Object.fromEntries(attributes.map((name, index) => [name, getValue(index)]));
  return { form, values, cups };
}

describe('calculateTotal', () => {
  test.each([
    ['standard', 64, {}, 64],
    ['sca2004', 56, {}, 86],
    ['sca2004', 56, { faulty: [0], nonUniform: [0], unclean: [0] }, 78],
    ['sca2004', 56, { tainted: [0, 1], notSweet: [4] }, 80],
    ['sca2004', 0, { faulty: CUP_INDEXES, nonUniform: CUP_INDEXES, unclean: CUP_INDEXES }, 0],
    ['cva', 8, {}, 58],
    ['cva', 40, {}, 79],
    ['cva', 44, {}, 81.75],
    ['cva', 48, {}, 84.25],
    ['cva', 49, {}, 85],
    ['cva', 56, {}, 89.5],
    ['cva', 72, {}, 100],
    ['cva', 64, { defective: [2], nonUniform: [2] }, 88.75],
  ])('on %s, values summing to %d with cups %j give %d', (form, valueSum, cups, expected) => {
    expect(calculateTotal(createSheet(form, valueSum, cups))).toBe(expected);
  });

  test('adds quarter points exactly', () => {
    const values = { aroma: 7.25, acidity: 8.5, body: 6.5 };
    expect(calculateTotal({ form: 'standard', values, cups: {} })).toBe(22.25);
  });

  test.each([
    ['standard', 48],
    ['sca2004', 72],
    ['cva', 79],
  ])('gives an initial %s sheet %d', (form, expected) => {
    const sheet = createInitialSheet(form, FORM_DEFINITIONS[form].attributes);
    expect(calculateTotal(sheet)).toBe(expected);
  });
});

test("calculateDeduction ignores another form's marks", () => {
  expect(calculateDeduction(createSheet('cva', 40, { faulty: [0], nonUniform: [1] }))).toBe(2);
});

test.each([
  ['standard', 30],
  ['sca2004', 100],
  ['cva', 100],
])('getMaximumTotal on %s with three attributes is %d', (form, expected) => {
  expect(getMaximumTotal({ form, attributes: REQUIRED_ATTRIBUTES })).toBe(expected);
});

test.each([
  ['standard', 3],
  ['sca2004', 5],
  ['cva', 5],
])('getCupCount on %s with cupsPerSample 3 is %d', (form, expected) => {
  expect(getCupCount({ form, cupsPerSample: 3 })).toBe(expected);
});
