import { expect, test } from 'vitest';
import { listAdultIndicators } from './adultIndicators';

const MAN = { birthDate: '1987-03-01', sex: 'male' };
const MEASUREMENT = { date: '2027-03-01', bmi: 24.7, heightCm: 180, waistCm: 96, hipCm: 102 };

function getClass(kind, values, sex = 'male') {
  const indicators = listAdultIndicators([{ ...MEASUREMENT, ...values }], { ...MAN, sex });
  return indicators.find((indicator) => indicator.kind === kind).indicatorClass;
}

test('a man of 180 cm with waist 96 cm and hip 102 cm', () => {
  expect(listAdultIndicators([MEASUREMENT], MAN)).toMatchObject([
    { kind: 'bmi', indicatorClass: 'normal' },
    { kind: 'waist', indicatorClass: 'increased' },
    { kind: 'waistToHip', value: 0.94, indicatorClass: 'substantiallyIncreased' },
    { kind: 'waistToHeight', value: 0.53, indicatorClass: 'increased' },
  ]);
});

test.each([
  [18.4, 'underweight'],
  [18.5, 'normal'],
  [24.9, 'normal'],
  [25, 'overweight'],
  [30, 'obesity1'],
  [35, 'obesity2'],
  [40, 'obesity3'],
])('BMI %d is %s', (bmi, expected) => {
  expect(getClass('bmi', { bmi })).toBe(expected);
});

test.each([
  ['female', 80, 'notIncreased'],
  ['female', 80.1, 'increased'],
  ['female', 88, 'increased'],
  ['female', 88.1, 'substantiallyIncreased'],
  ['male', 94, 'notIncreased'],
  ['male', 102, 'increased'],
  ['male', 102.1, 'substantiallyIncreased'],
  ['other', 110, null],
  [null, 110, null],
])('sex %s with waist %d cm has class %s', (sex, waistCm, expected) => {
  expect(getClass('waist', { waistCm }, sex)).toBe(expected);
});

test.each([{ bmi: 35 }, { waistCm: 70 }])('waist-to-height has no class for %j', (values) => {
  expect(getClass('waistToHeight', values)).toBeNull();
});

test.each([
  ['2017-03-01', 0],
  ['2008-03-02', 0],
  ['2008-03-01', 4],
  [null, 0],
])('on 1 March 2027, birth date %s gives %i indicators', (birthDate, expectedCount) => {
  expect(listAdultIndicators([MEASUREMENT], { ...MAN, birthDate })).toHaveLength(expectedCount);
});

test('waist-to-hip never mixes two measurements', () => {
  const waistOnly = { ...MEASUREMENT, date: '2027-06-01', waistCm: 85, hipCm: null };
  expect(listAdultIndicators([MEASUREMENT, waistOnly], MAN)).toContainEqual(
    expect.objectContaining({ kind: 'waistToHip', date: '2027-03-01', value: 0.94 }),
  );
});
