import { knockoutMatchSchema, knockoutResultSchema, type KnockoutMatch } from '../model';

// As a JSON.stringify replacer, this list makes the text independent of each object's key order.
const FIELD_NAMES = Object.keys({ ...knockoutMatchSchema.shape, ...knockoutResultSchema.shape });

export function areMatchesEqual(
  first: readonly KnockoutMatch[],
  second: readonly KnockoutMatch[],
): boolean {
  return JSON.stringify(first, FIELD_NAMES) === JSON.stringify(second, FIELD_NAMES);
}
