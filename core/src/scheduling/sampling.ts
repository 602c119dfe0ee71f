import type { RandomSource } from "../random.ts";

/** Bounds the expected number of rejections when every weight is near 0. */
const MIN_WEIGHT = 0.02;

/** Returns the `count` values with the lowest keys, ascending. Ties keep their input order. */
export function selectLowest<Value>(
  values: readonly Value[],
  count: number,
  getKey: (value: Value) => number,
): Value[] {
  // `count` is far smaller than `values`, so a bounded insertion is much faster than a full sort.
  const lowestValues: Value[] = [];
  const lowestKeys: number[] = [];
  let cutoffKey = Infinity;
  for (const value of values) {
    const key = getKey(value);
    if (key >= cutoffKey) continue;
    const index = findUpperBound(lowestKeys, key);
    lowestKeys.splice(index, 0, key);
    lowestValues.splice(index, 0, value);
    cutoffKey = lowestKeys[count - 1] ?? Infinity;
  }
  return lowestValues.slice(0, count);
}

/** Returns the index of the first of `sortedKeys` that is greater than `key`. */
function findUpperBound(sortedKeys: readonly number[], key: number): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (key < (sortedKeys[middle] ?? Infinity)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Draws up to `count` values without replacement, in proportion to weights from 0 to 1. Rejection
 * sampling evaluates `getWeight` only for the values that it tries.
 */
export function sampleWeighted<Value>(
  values: readonly Value[],
  count: number,
  getWeight: (value: Value) => number,
  random: RandomSource,
): Value[] {
  const pool = values.slice();
  const sample: Value[] = [];
  while (sample.length < count && pool.length > 0) {
    const index = Math.floor(random() * pool.length);
    const weight = Math.max(getWeight(pool[index] as Value), MIN_WEIGHT);
    if (random() < weight) sample.push(...pool.splice(index, 1));
  }
  return sample;
}

export function shuffleValues<Value>(values: readonly Value[], random: RandomSource): Value[] {
  return sampleWeighted(values, values.length, () => 1, random);
}

/** Merges two lists so that each is spread evenly over the result and keeps its own order. */
export function interleaveEvenly<Value>(
  first: readonly Value[],
  second: readonly Value[],
): Value[] {
  return [first, second]
    .flatMap((list) =>
      list.map((value, index) => ({ value, position: (index + 0.5) / list.length })),
    )
    .sort((a, b) => a.position - b.position)
    .map(({ value }) => value);
}
