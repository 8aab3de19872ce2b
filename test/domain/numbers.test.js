import * as fc from 'fast-check';

import { readAmount } from '@/domain/amountDraft';
import { BMI_BANDS, bmiOf, healthyRangeKg, scalePosition, weightBands } from '@/domain/bmi';
import { parseDecimal } from '@/domain/decimal';
import { round } from '@/domain/rounding';
import { fromUnit, shown, shownParts } from '@/domain/units';
import { shownLimits, withinLimits } from '@/domain/validation';
import { createQuantity } from '@/locales/quantity';

import { format, t } from '../support/english';

const inUnit = (unit, trimmed) => createQuantity(unit, { format, t }, trimmed);
const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

test('every half rounds away from zero, and zero has no sign', () => {
  fc.assert(
    fc.property(fc.nat(10_000), (count) => {
      const half = Number(`${Math.floor(count / 10)}.${count % 10}5`);
      expect([round(half, 1), round(-half, 1)]).toEqual([(count + 1) / 10, -(count + 1) / 10]);
    }),
  );
  expect(round(-0.04, 1)).toBe(0);
});

test.each([
  [70, 175, 22.9, 'healthy'],
  [99.8, 200, 25, 'over'],
  [76.5, 175, 25, 'over'],
  [73.7, 200, 18.4, 'under'],
  [73.8, 200, 18.5, 'healthy'],
  [119.7, 200, 29.9, 'over'],
  [119.8, 200, 30, 'obese'],
  [400, 150, 177.8, 'obese'],
])('%s kg at %s cm is %s, %s', (weightKg, heightCm, value, category) => {
  expect(bmiOf(weightKg, heightCm)).toEqual({ value, category });
});

test('number, category and marker always agree', () => {
  fc.assert(
    fc.property(tenths(35, 130), tenths(150, 200), (weightKg, heightCm) => {
      const { value, category } = bmiOf(weightKg, heightCm);
      const read = Number(inUnit('bmi').text(value));
      expect(category).toBe(
        read < 18.5 ? 'under' : read <= 24.9 ? 'healthy' : read <= 29.9 ? 'over' : 'obese',
      );
      expect(BMI_BANDS.findLast(({ min }) => scalePosition(value) >= scalePosition(min)).category).toBe(
        category,
      );
    }),
    { numRuns: 2000 },
  );
  expect([10, 25, 45].map(scalePosition)).toEqual([0, 0.5, 1]);
});

test('each band of About BMI ends where the category on Today does', () => {
  fc.assert(
    fc.property(tenths(120, 220), fc.constantFrom('kg', 'lb'), (heightCm, unit) => {
      const [under, , over, obese] = weightBands(heightCm, unit).map(({ weight }) => weight);
      const step = fromUnit(0.1, unit);
      const edges = [under.below - step, under.below, over.min - step, over.min, over.max, obese.from];
      expect(edges.map((weight) => bmiOf(weight, heightCm).category).join()).toBe(
        'under,healthy,healthy,over,over,obese',
      );
    }),
  );
});

test('the healthy range is converted before it is rounded', () => {
  expect(['kg', 'lb'].map((unit) => inUnit(unit).range(healthyRangeKg(175)))).toEqual([
    '56.7–76.3 kg',
    '124.9–168.1 lb',
  ]);
});

test.each([
  ['65,5', 65.5],
  [' 65.5 ', 65.5],
  ['70.', 70],
  ['٧٠٫٥', 70.5],
  ['۷۰', 70],
  ['७०.५', 70.5],
  ['７０．５', 70.5],
])('%j reads as %s', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each(['70abc', '7e1', '70.1.2', '-70', '+70', '7 0', '0x46', 'Infinity', '.', ''])(
  '%j is no number',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('a typed value shows as typed after being stored, in every unit', () => {
  fc.assert(
    fc.property(tenths(1, 900), fc.constantFrom('kg', 'lb', 'cm', 'in', 'km', 'mi'), (value, unit) => {
      expect(shown(fromUnit(value, unit), unit)).toBe(value);
    }),
  );
});

test.each([
  ['waistCm', 'in', { min: 11.9, max: 98.4 }],
  ['weightKg', 'lb', { min: 44.1, max: 881.8 }],
  ['weightKg', 'kg', { min: 20, max: 400 }],
])('the limits of %s in %s are the last values accepted', (field, unit, limits) => {
  expect(shownLimits(field, unit)).toEqual(limits);
  const accepted = [limits.min - 0.1, limits.min, limits.max, limits.max + 0.1].map((value) =>
    withinLimits(field, fromUnit(value, unit)),
  );
  expect(accepted).toEqual([false, true, true, false]);
});

test('inches carry, and are within a quarter inch', () => {
  expect([182.5, 175, 176.5].map((cm) => inUnit('ft', true).text(cm))).toEqual([
    '6 ft 0 in',
    '5 ft 9 in',
    '5 ft 9.5 in',
  ]);
  fc.assert(
    fc.property(tenths(50, 250), (cm) => {
      const [feet, inches] = shownParts(cm, 'ft').map(({ value }) => value);
      expect(inches).toBeLessThan(12);
      expect(Math.abs(feet * 12 + inches - cm / 2.54)).toBeLessThanOrEqual(0.2501);
    }),
  );
});

test.each([
  ['6', '', 182.88],
  ['5.9', '', 'partMajor'],
  ['5', '12', 'tooManyMinor'],
  ['', '', null],
  ['', '64', 162.56],
  ['', '9', 'outOfRange'],
  ['5', 'x', 'notNumber'],
])('%j ft %j in is %s', (feet, inches, result) => {
  expect(readAmount([feet, inches], 'heightCm', 'ft')).toBe(result);
});

test.each([
  [70.04, 70.01, '0.0 kg'],
  [80, 76, '−4.0 kg'],
  [70.04, 70.06, '+0.1 kg'],
])('from %s to %s is %s', (from, to, text) => {
  expect(inUnit('kg').change(from, to)).toBe(text);
});

test('a plural follows the number, which is written with the region’s separators', () => {
  expect([1, 1001].map((count) => t('transfer.confirm', { count }))).toEqual([
    'Import 1 entry',
    'Import 1,001 entries',
  ]);
});

test('a person’s own text stays text in a sentence', () => {
  const value = '{{value}} $t(common.save) $& <b>';
  expect(t('history.waistOf', { value })).toBe(`waist ${value}`);
});
