import { expect, test } from 'vitest';
import { computePositionChange } from './standing';

test.each([
  { previousPosition: 5, position: 2, expected: 3 },
  { previousPosition: 2, position: 3, expected: -1 },
  { previousPosition: 4, position: 4, expected: 0 },
  { previousPosition: null, position: 2, expected: null },
  { previousPosition: 2, position: null, expected: null },
])(
  'the change from position $previousPosition to $position is $expected',
  ({ expected, ...standing }) => {
    expect(computePositionChange(standing)).toBe(expected);
  },
);
