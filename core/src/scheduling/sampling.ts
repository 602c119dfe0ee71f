import type { RandomSource } from "../random.ts";

/** Bounds the expected number of rejections when every weight is near 0. */
const MIN_WEIGHT = 0.02;

/** Returns `values` by ascending key, which is computed once. Ties keep their input order. */
export function sortByKey<Value>(
  values: readonly Value[],
  getKey: (value: Value) => number,
): Value[] {
  return values
    .map((value) => ({ value, key: getKey(value) }))
    .sort((a, b) => a.key - b.key)
    .map(({ value }) => value);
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
