import fc from 'fast-check';

/** Values at the edges of what JSON, JavaScript, zod and PostgreSQL accept. */
const EDGE_VALUES = [
  ...[undefined, null, true, [], {}, [[]], [null]],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '\r\n', '%', '\\', "'", '__proto__', 'x'.repeat(5000)],
  ...['NaN', 'Infinity', '-0', '1e999', '2147483648', '9'.repeat(40), `0.${'1'.repeat(40)}`],
  ...['0000-01-01', '2024-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999Z'],
  '00000000-0000-0000-0000-000000000000',
];

/** The server connects to a provider endpoint, and a generated one could be a real host's address. */
const FIXED_FIELD_NAME = 'endpoint';

function listFieldPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value)
    .filter(key => key !== FIXED_FIELD_NAME)
    .flatMap(key => [[key], ...listFieldPaths(value[key]).map(path => [key, ...path])]);
}

function replaceField(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceField(value[key], remainingPath, replacement);
  return copy;
}

/** `knownIds` exist in the database, so that a field can receive the id of the wrong resource. */
export function createJsonArbitrary(knownIds) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.noBias(fc.constantFrom(...EDGE_VALUES)) },
    fc.constantFrom(...knownIds),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

/** Generates the values of `createJsonArbitrary` as text that a URL can carry. */
export function createUrlTextArbitrary(knownIds) {
  return createJsonArbitrary(knownIds).map(value =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

/** Generates copies of `validValue` in which one field, at any depth, is replaced. */
export function createMutationArbitrary(validValue, replacementArbitrary) {
  return fc
    .tuple(fc.noBias(fc.constantFrom(...listFieldPaths(validValue))), replacementArbitrary)
    .map(([path, replacement]) => replaceField(validValue, path, replacement));
}
