import * as fc from 'fast-check';

import { freeName, lengthOf, nameFault } from './names';

it.each([
  ['', 'empty'],
  [' \u00a0\n\u200b', 'empty'],
  ['x'.repeat(61), 'tooLong'],
  [` ${'x'.repeat(60)} `, null],
  ['🏔'.repeat(60), null],
])('judges the name %j: %s', (name, fault) => {
  expect(nameFault(name)).toBe(fault);
});

it.each([
  ['  Ridge camp ', [], 'Ridge camp'],
  ['Ridge  camp ', ['Ridge camp'], 'Ridge camp (2)'],
  ['Camp', ['Camp', 'Camp (2)'], 'Camp (3)'],
  ['Camp (2)', ['Camp (2)'], 'Camp (3)'],
  ['Camp (2024)', ['Camp (2024)'], 'Camp (2024) (2)'],
  ['Can\u0303on', ['Cañon'], 'Cañon (2)'],
  ['x'.repeat(60), ['x'.repeat(60)], `${'x'.repeat(56)} (2)`],
  ['🏔'.repeat(60), ['🏔'.repeat(60)], `${'🏔'.repeat(56)} (2)`],
])('stores %j beside %j as %j', (wanted, taken, stored) => {
  expect(freeName(wanted, new Set(taken))).toBe(stored);
});

it('keeps twelve copies of any name apart and within 60 characters', () => {
  const names = fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(names, (wanted) => {
      fc.pre(nameFault(wanted) !== 'empty');
      const taken = new Set();
      for (let copy = 0; copy < 12; copy++) taken.add(freeName(wanted, taken));
      expect(taken.size).toBe(12);
      expect([...taken].filter((name) => lengthOf(name) > 60)).toEqual([]);
    }),
    { seed: 1 },
  );
});
