import * as fc from 'fast-check';

/** Any text, with extra weight on what PostgreSQL, URLs or plain objects treat specially. */
export const textArbitrary = fc.oneof(
  fc.constantFrom('', 'a\u0000b', '\ud800', '__proto__', "'; --", '../..', 'x'.repeat(3000)),
  fc.string({ unit: 'binary' }),
);

const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(undefined, null, -1, 0, 1.5, 2 ** 31, 1e308),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Each number of `path` selects one child, until the path or the nesting ends. */
function replaceValue(value: unknown, [step, ...path]: number[], replacement: unknown): unknown {
  if (step === undefined || typeof value !== 'object' || value === null) return replacement;
  const entries = Object.entries(value).map(([key, child], index, { length }) => [
    key,
    index === step % length ? replaceValue(child, path, replacement) : child,
  ]);
  return Array.isArray(value) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

/** Copies of `validValue` with one value, at any depth, replaced or removed. */
export function createMutationArbitrary(validValue: unknown) {
  return fc
    .tuple(fc.array(fc.nat(), { maxLength: 6 }), valueArbitrary)
    .map(([path, replacement]) => replaceValue(validValue, path, replacement));
}
