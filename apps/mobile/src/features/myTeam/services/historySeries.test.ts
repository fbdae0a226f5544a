import { buildHistorySeries, computeAverage, computeValueAxis } from './historySeries';

const buildSeries = (values: number[]) =>
  values.map((value, index) => ({ round: index + 1, value }));

test('omits a round without a lineup and keeps a round of zero points', () => {
  const history = [
    { round: 1, finalPoints: null, value: 100, valueChange: 0 },
    { round: 2, finalPoints: 0, value: 98, valueChange: -2 },
  ];

  expect(buildHistorySeries(history, 'finalPoints')).toEqual([{ round: 2, value: 0 }]);
});

test('rounds the average to hundredths', () => {
  expect(computeAverage(buildSeries([50, 50, 51]))).toBe(50.33);
});

test.each([
  { values: [49.2, 104.8], axis: { minValue: 40, stepValue: 20, stepCount: 4 } },
  { values: [-3.5, 88], axis: { minValue: -40, stepValue: 40, stepCount: 4 } },
  { values: [100.2, 100.9], axis: { minValue: 100, stepValue: 1, stepCount: 1 } },
  { values: [100], axis: { minValue: 100, stepValue: 1, stepCount: 1 } },
  { values: [95, 260], axis: { minValue: 0, stepValue: 100, stepCount: 3 } },
])('computes an axis that covers $values', ({ values, axis }) => {
  expect(computeValueAxis(buildSeries(values))).toEqual(axis);
});
