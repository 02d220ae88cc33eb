import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays } from '../dates';
import { buildLineChart, findNearestPoint } from './lineChart';

const FONT_SIZE = 12;

function buildChart(valuesByDate, options) {
  const values = Object.entries(valuesByDate).map(([date, value]) => ({ date, value }));
  return buildLineChart({ values, width: 320, height: 190, fontSize: FONT_SIZE, language: 'en', ...options });
}

function listLabels(ticks) {
  return ticks.map(({ label }) => label);
}

const DAILY_DECADE = Object.fromEntries(
  Array.from({ length: 3653 }, (_, dayIndex) => [addCalendarDays('2016-03-01', dayIndex), 80 + Math.sin(dayIndex)]),
);

const chartArbitrary = fc
  .record({
    readings: fc.uniqueArray(fc.tuple(fc.nat(40), fc.integer({ min: 20, max: 4000 })), {
      minLength: 1,
      selector: ([stepIndex]) => stepIndex,
    }),
    daysPerStep: fc.constantFrom(1, 2, 7, 30, 200),
    width: fc.integer({ min: 250, max: 1100 }),
    goalValue: fc.option(fc.integer({ min: 2, max: 400 })),
  })
  .map(({ readings, daysPerStep, ...options }) => {
    const entries = readings.map(([stepIndex, tenths]) => [
      addCalendarDays('2001-01-17', stepIndex * daysPerStep),
      tenths / 10,
    ]);
    return buildChart(Object.fromEntries(entries.sort()), options);
  });

test('the gap from 2 to 10 March is eight times the gap from 1 to 2 March', () => {
  const [first, second, third] = buildChart({ '2027-03-01': 80, '2027-03-02': 79, '2027-03-10': 78 }).points;
  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(8);
});

test('a single value has one marker, labelled with its full date', () => {
  const { markers, dateTicks } = buildChart({ '2027-03-01': 70 });
  expect(dateTicks).toEqual(markers.map(({ x }) => ({ position: x, label: '1 Mar 2027' })));
});

test('equal values lie halfway up the plot', () => {
  const { plot, points } = buildChart({ '2027-03-01': 165, '2027-04-01': 165 });
  expect(points[1].y).toBeCloseTo((plot.top + plot.bottom) / 2);
});

test('two consecutive days are labelled once each', () => {
  expect(listLabels(buildChart({ '2027-03-01': 80, '2027-03-02': 79 }).dateTicks)).toEqual(['1 Mar', '2 Mar']);
});

test('value labels use the decimal separator of the language', () => {
  expect(listLabels(buildChart({ '2027-03-01': 70 }, { language: 'es' }).valueTicks)).toContain('70,5');
});

test('ten years are labelled by year', () => {
  expect(listLabels(buildChart(DAILY_DECADE).dateTicks)).toEqual(['2018', '2022', '2026']);
});

test('ten years of daily values have a marker only on the last', () => {
  const { markers, points } = buildChart(DAILY_DECADE);
  expect(markers).toEqual([points.at(-1)]);
});

test('the path of ten years of daily values has at most two vertices for each unit of width', () => {
  expect(buildChart(DAILY_DECADE).path.split('L').length).toBeLessThan(2 * 320);
});

test('a one-day outlier stays in the path of ten years', () => {
  const { path, points } = buildChart({ ...DAILY_DECADE, '2020-06-15': 100 });
  expect(path).toContain(`,${points.find(({ value }) => value === 100).y}L`);
});

test('every point and the goal line lie inside the plot', () => {
  fc.assert(
    fc.property(chartArbitrary, ({ plot, points, goalY }) =>
      [...points, { x: plot.left, y: goalY ?? plot.top }].every(
        ({ x, y }) => x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom,
      ),
    ),
  );
});

test('both axes have a label', () => {
  fc.assert(fc.property(chartArbitrary, ({ dateTicks, valueTicks }) => dateTicks.length > 0 && valueTicks.length > 1));
});

test('date labels never overlap', () => {
  fc.assert(
    fc.property(chartArbitrary, ({ dateTicks }) =>
      dateTicks.slice(1).every(({ position }, index) => position - dateTicks[index].position >= 4.9 * FONT_SIZE),
    ),
  );
});

test('findNearestPoint returns the point nearest to the pointer', () => {
  const chart = buildChart({ '2027-03-01': 80, '2027-03-05': 79, '2027-03-10': 78 });
  expect(findNearestPoint(chart, chart.points[1].x + 10).date).toBe('2027-03-05');
});
