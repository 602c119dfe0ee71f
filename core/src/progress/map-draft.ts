/** Creates a copy-on-write map: what is never requested, the map included, keeps its identity. */
export function createMapDraft<Value extends object>(base: ReadonlyMap<string, Value>) {
  const changes = new Map<string, Value>();

  return {
    getMutable(key: string, createValue: (key: string) => Value): Value {
      let value = changes.get(key);
      if (!value) {
        value = { ...(base.get(key) ?? createValue(key)) };
        changes.set(key, value);
      }
      return value;
    },

    buildMap(): ReadonlyMap<string, Value> {
      if (changes.size === 0) return base;
      const map = new Map(base);
      changes.forEach((value, key) => map.set(key, value));
      return map;
    },
  };
}
