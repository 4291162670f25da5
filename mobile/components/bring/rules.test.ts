import { expect, test } from 'vitest';
import { countProblem, typedCount } from './counts';
import { withItemMoved, withSectionMoved } from './reorder';

const items = [
  { id: 'pie', section: 'Mains' },
  { id: 'stew', section: 'Mains' },
  { id: 'ice', section: null },
];

test('an item moves within its section, and a section moves whole', () => {
  expect(withItemMoved(items, 'stew', -1)).toEqual(['stew', 'pie', 'ice']);
  expect(withItemMoved(items, 'pie', -1)).toEqual(['pie', 'stew', 'ice']);
  expect(withItemMoved(items, 'ice', 1)).toEqual(['pie', 'stew', 'ice']);
  expect(withSectionMoved(items, null, -1)).toEqual(['ice', 'pie', 'stew']);
});

test('a count is read as people type it, and never guessed', () => {
  expect([' 12 ', '١٢', '1,5', '1½', '½'].map(typedCount)).toEqual([12, 12, 1.5, 1.5, 0.5]);
  expect(['', '1,000', '1e2', '-1'].map(typedCount)).toEqual([NaN, NaN, NaN, NaN]);
  expect(countProblem(1.5, { min: 1, max: 9, step: 1 })).toBe('Enter a whole number from 1 to 9');
});
