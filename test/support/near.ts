/**
 * `actual`, with each number that lies within the relative tolerance of its twin in `expected` replaced
 * by that twin, so that `toEqual` shows only real differences.
 */
export function near(actual, expected, tolerance = 1e-9) {
  if (typeof actual === 'number' && typeof expected === 'number') {
    return Math.abs(actual - expected) <= tolerance * Math.abs(expected) ? expected : actual;
  }
  if (!actual || !expected || typeof actual !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, i) => near(item, expected[i], tolerance));
  return Object.fromEntries(
    Object.entries(actual).map(([key, item]) => [key, near(item, expected[key], tolerance)]),
  );
}
