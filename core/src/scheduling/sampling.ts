import type { RandomSource } from "../random.ts";

/** Returns the `count` values with the lowest keys, ascending. Ties keep their input order. */
export function selectLowest<Value>(
  values: readonly Value[],
  count: number,
  getKey: (value: Value) => number,
): Value[] {
  // `count` is far smaller than `values`, so a bounded insertion is much faster than a full sort.
  const lowest: { value: Value; key: number }[] = [];
  if (count <= 0) return [];
  for (const value of values) {
    const key = getKey(value);
    const cutoff = lowest[count - 1];
    if (cutoff && key >= cutoff.key) continue;
    const index = lowest.findIndex((entry) => key < entry.key);
    lowest.splice(index === -1 ? lowest.length : index, 0, { value, key });
    if (lowest.length > count) lowest.pop();
  }
  return lowest.map(({ value }) => value);
}

/**
 * Draws up to `count` values without replacement, in proportion to their weights. Each value gets
 * an exponentially distributed key whose rate is its weight (Efraimidis and Spirakis, 2006).
 */
export function sampleWeighted<Value>(
  values: readonly Value[],
  count: number,
  getWeight: (value: Value) => number,
  random: RandomSource,
): Value[] {
  return selectLowest(
    values,
    count,
    (value) => -Math.log(1 - random()) / Math.max(getWeight(value), Number.EPSILON),
  );
}

export function shuffleValues<Value>(values: readonly Value[], random: RandomSource): Value[] {
  return selectLowest(values, values.length, random);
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
