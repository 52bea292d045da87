import fc from 'fast-check';

import {
  atHour,
  dayOf,
  daysFrom,
  lastDayOf,
  plusDays,
  plusMonths,
  shiftMonth,
  yearsFrom,
} from '@/domain/measures/calendar';
import { createFormat } from '@/i18n/format';
import { translator } from '@/i18n/translator';

// `npm test` runs this file again at UTC−10 and UTC+13.

const format = createFormat({
  t: translator.t,
  locale: 'en-GB',
  currency: 'EUR',
  volumeUnit: 'L',
  economyUnit: 'per100km',
  today: '2025-09-08',
});

test('a date is the same day in every time zone', () => {
  expect(format.compactDay('2025-09-08')).toBe('08/09/25');
  expect(format.day('2025-10-01')).toBe('1\u00a0Oct 2025');
  expect(format.month('2025-01')).toBe('January 2025');
  expect(format.clockTime('09:00')).toMatch(/^0?9:00$/);
  expect([0, 23].map((hour) => dayOf(atHour('2025-09-08', hour)))).toEqual(['2025-09-08', '2025-09-08']);
});

test('months are clamped to their end', () => {
  expect([1, 2, 3].map((months) => plusMonths('2025-01-31', months))).toEqual([
    '2025-02-28',
    '2025-03-31',
    '2025-04-30',
  ]);
  expect([lastDayOf('2024-02'), shiftMonth('2025-01', -1), shiftMonth('2025-12', 1)]).toEqual([
    '2024-02-29',
    '2024-12',
    '2026-01',
  ]);
});

test('age counts anniversaries', () => {
  expect([
    yearsFrom('2023-03-01', '2025-03-01'),
    yearsFrom('2024-02-29', '2025-02-28'),
    yearsFrom('2024-01-01', '2024-07-02'),
  ]).toEqual([2, 1, 0.5]);
});

test('days add up across changes of daylight saving', () => {
  const property = fc.property(fc.integer({ min: 0, max: 9000 }), (days) => {
    const day = plusDays('2012-01-01', days);
    expect(day).toBe(new Date(Date.UTC(2012, 0, 1 + days)).toISOString().slice(0, 10));
    expect(daysFrom('2012-01-01', day)).toBe(days);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
