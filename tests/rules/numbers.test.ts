import fc from 'fast-check';

import { missingPumpFigure, pumpFiguresAgree } from '@/domain/fuel/pumpFigures';
import { InputReader } from '@/domain/input/inputReader';
import {
  economyOf,
  fromMetres,
  fromStoredUnitPrice,
  fromThousandths,
  toMetres,
  toStoredUnitPrice,
  toThousandths,
  unitsOfRegion,
} from '@/domain/measures/units';
import { changedFields } from '@/domain/records/changedFields';

const reading = (typed, read) => {
  const input = new InputReader({ typed }, '2025-06-01');
  const value = read(input);
  return input.faults.get('typed')?.code ?? value;
};
const amount = (typed) => reading(typed, (input) => input.cents('typed'));
const odometer = (typed) => reading(typed, (input) => input.metres('typed', 'km', { min: 0 }));
const volume = (typed) => reading(typed, (input) => input.quantity('typed'));

test.each([
  ['572,69', 57_269],
  ['572.69', 57_269],
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1 234,56', 123_456],
  ['1\u202f234,56', 123_456],
  ["1'234.56", 123_456],
  ['1,234', 123_400],
  ['1.234.567', 123_456_700],
  [' 12 ', 1200],
  [',5', 50],
  ['12.', 1200],
  ['1.15', 115],
  ['', null],
  ['0', 'notPositive'],
  ['-5', 'notPositive'],
  ['abc', 'notNumber'],
  ['1e3', 'notNumber'],
  ['1,2,3', 'notNumber'],
  ['12 34', 'notNumber'],
  ['1.234.56', 'notNumber'],
  ['0,123', 'notNumber'],
  ['1234,567', 'notNumber'],
  ['.', 'notNumber'],
  ['1.2345', 'tooManyDecimals'],
  ['1000000000', 'tooLarge'],
])('the amount %j reads as %j', (typed, expected) => expect(amount(typed)).toBe(expected));

test.each([
  ['10,500', 10_500_000],
  ['10.500', 10_500_000],
  ['10 500', 10_500_000],
  ['10500,5', 10_500_500],
  ['0', 0],
  ['-1', 'tooSmall'],
  ['10000000', 'tooLarge'],
])('the odometer %j reads as %j', (typed, expected) => expect(odometer(typed)).toBe(expected));

test.each([
  ['60,28', 60.28],
  ['17.743', 17.743],
  ['17,743', 17.743],
  ['0,500', 0.5],
  ['1 234', 1234],
  ['1,234.5', 1234.5],
])('the volume %j reads as %j', (typed, expected) => expect(volume(typed)).toBe(expected));

test('any two of volume, unit price and total give the third', () => {
  const unitPrice = reading('2,179', (input) => input.unitPrice('typed'));
  expect(missingPumpFigure({ quantity: 60.28, unitPrice, total: null })).toEqual({ name: 'total', value: 131.35 });
  expect(missingPumpFigure({ quantity: null, unitPrice: 2, total: 81 })).toEqual({ name: 'quantity', value: 40.5 });
  expect(missingPumpFigure({ quantity: 38.5, unitPrice: null, total: 69.65 })).toEqual({
    name: 'unitPrice',
    value: 1.809,
  });
  expect(missingPumpFigure({ quantity: 1, unitPrice: 1.005, total: null }).value).toBe(1.01);
  expect(missingPumpFigure({ quantity: 40, unitPrice: null, total: null })).toBeNull();
  expect([pumpFiguresAgree(60.28, 131.35, 2.179), pumpFiguresAgree(60.28, 113.35, 2.179)]).toEqual([true, false]);
});

test('consumption in every unit', () => {
  const fuelUse = (miles, quantity, unit) => ({
    distance: toMetres(miles, 'mi'),
    quantity: toThousandths(quantity, unit),
  });
  expect(economyOf(fuelUse(421, 53.8, 'L'), 'petrol', 'ukMpg')).toBeCloseTo(35.6, 1);
  expect(economyOf(fuelUse(240, 10.65, 'usGal'), 'petrol', 'usMpg')).toBeCloseTo(22.5, 1);
  expect(economyOf(fuelUse(200, 50, 'kWh'), 'electricity', 'usMpg')).toBeCloseTo(4, 4);
  expect(economyOf({ distance: 500_000, quantity: 40_000 }, 'petrol', 'kmPer')).toBe(12.5);
  expect(['US', 'GB', 'FR', null].map((region) => unitsOfRegion(region).economyUnit)).toEqual([
    'usMpg',
    'ukMpg',
    'per100km',
    'per100km',
  ]);
});

test('what was typed reads back as typed, in every unit', () => {
  const units = fc.tuple(fc.constantFrom('km', 'mi'), fc.constantFrom('L', 'usGal', 'ukGal', 'kWh', 'kg'));
  const property = fc.property(fc.integer({ min: 1, max: 99_999_990 }), units, (digits, [distance, quantity]) => {
    expect(fromMetres(toMetres(digits / 10, distance), distance)).toBe(digits / 10);
    expect(fromThousandths(toThousandths(digits / 1000, quantity), quantity)).toBe(digits / 1000);
    expect(fromStoredUnitPrice(toStoredUnitPrice(digits / 10_000, quantity), quantity)).toBe(digits / 10_000);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('saving a value that was only shown in another unit does not move it', () => {
  const shown = { quantity: 40_001, odometer: 1000 };
  expect(changedFields(shown, { ...shown, odometer: 2000 })).toEqual({ odometer: 2000 });
});

test('text and dates are held to their limits', () => {
  expect(reading('x'.repeat(5001), (input) => input.note('typed'))).toBe('tooLong');
  expect(
    ['2025-06-01', '2025-06-02', '2025-02-30', '1949-12-31'].map((day) => reading(day, (input) => input.day('typed'))),
  ).toEqual(['2025-06-01', 'futureDate', 'notDate', 'notDate']);
});
