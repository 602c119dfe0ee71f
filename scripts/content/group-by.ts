/** Groups `values`, in order, under each distinct key that `getKeys` returns for them. */
export function groupByKeys<Value>(
  values: Iterable<Value>,
  getKeys: (value: Value) => Iterable<string>,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    for (const key of new Set(getKeys(value))) {
      const group = groups.get(key);
      if (group) group.push(value);
      else groups.set(key, [value]);
    }
  }
  return groups;
}
