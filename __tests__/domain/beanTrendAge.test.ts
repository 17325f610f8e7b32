import { buildBeanHistory } from '../../domain/beanHistory';
import { buildBeanTrends } from '../../domain/beanTrend';

function listAges(sessionDate) {
  const sample = { id: 'sample', sessionId: 'session', sessionDate, roastDate: '2026-03-10' };
  const score = { sampleId: 'sample', form: 'cva', values: {}, total: 80, submitted: true };
  return buildBeanTrends(buildBeanHistory([sample], [score], [])).flatMap(trend =>
    trend.points.map(point => point.ageDays),
  );
}

test('a cupping dated two days before the roast is not a point', () => {
  expect(listAges('2026-03-08')).toEqual([]);
});

test('a cupping dated one day before the roast, as across time zones, has age 0', () => {
  expect(listAges('2026-03-09')).toEqual([0]);
});
