import { getRadarAxes, getRadarPolygon, getRadarRange, getRadarRings } from '../../domain/radar';

const layout = {
  attributes: ['aroma', 'flavor', 'acidity', 'body'],
  range: { min: 6, max: 10 },
  radius: 100,
};

test.each([
  ['standard', 7.25, { min: 6, max: 10 }],
  ['standard', 9.75, { min: 6, max: 10 }],
  ['sca2004', 4, { min: 3, max: 10 }],
  ['standard', 0, { min: 0, max: 10 }],
  ['cva', 1, { min: 1, max: 9 }],
])('the %s range for a lowest value of %p is %j', (form, aroma, expected) => {
  expect(getRadarRange(form, [{ body: 9 }, { aroma }, {}])).toEqual(expected);
});

test('a value is positioned in proportion to the range', () => {
  const values = { aroma: 10, flavor: 8, acidity: 7, body: 6 };
  expect(getRadarPolygon(layout, values)).toBe('0,-100 50,0 0,25 0,0');
});

test('there is a ring for each whole point', () => {
  expect(getRadarRings(layout)).toHaveLength(4);
  expect(getRadarRings(layout).at(-1)).toBe('0,-100 100,0 0,100 -100,0');
});

test('labels are anchored away from the chart', () => {
  const anchors = getRadarAxes(layout).map(axis => axis.textAnchor);
  expect(anchors).toEqual(['middle', 'start', 'middle', 'end']);
});
