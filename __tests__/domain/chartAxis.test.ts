import { createChartAxis } from '../../domain/chartAxis';

test.each([
  { values: [60, 68], expectedTicks: [60, 62, 64, 66, 68] },
  { values: [0, 30], expectedTicks: [0, 10, 20, 30] },
  { values: [84.25, 84.75], expectedTicks: [84, 85] },
  { values: [80, 80], expectedTicks: [79, 80] },
  { values: [0, 0], expectedTicks: [0, 1] },
])('the axis of $values has the ticks $expectedTicks', ({ values, expectedTicks }) => {
  expect(createChartAxis(values).ticks).toEqual(expectedTicks);
});
