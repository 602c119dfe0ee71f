/** All stores of one device. Like localStorage, they share one quota, counted in characters. */
export function createFakeDisk(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  let quota = Infinity;

  function getUsage() {
    return [...entries].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  function findKeys(fragment: string) {
    return [...entries.keys()].filter((key) => key.includes(fragment)).sort();
  }

  function setEntry(key: string, value: string) {
    const growth = value.length - (entries.get(key)?.length ?? -key.length);
    if (quota !== Infinity && getUsage() + growth > quota) throw new Error("QuotaExceededError");
    entries.set(key, value);
  }

  /** `isWritable` is called before every write, and returns false once the process is killed. */
  function openStore(storeId: string, isWritable: () => boolean) {
    const prefix = `${storeId}\\`;
    return {
      getString: (key: string) => entries.get(prefix + key),
      getAllKeys: () => findKeys(prefix).map((key) => key.slice(prefix.length)),
      set(key: string, value: string) {
        if (isWritable()) setEntry(prefix + key, value);
      },
      remove(key: string) {
        if (isWritable()) entries.delete(prefix + key);
      },
      clearAll() {
        if (isWritable()) removeKeys(prefix);
      },
    };
  }

  function removeKeys(fragment: string) {
    findKeys(fragment).forEach((key) => entries.delete(key));
  }

  /** Truncates the first value whose key contains `fragment`. */
  function corruptValue(fragment: string) {
    const [key] = findKeys(fragment);
    if (key) entries.set(key, entries.get(key).slice(0, -7));
  }

  function setFreeSpace(characterCount: number) {
    quota = getUsage() + characterCount;
  }

  return { entries, openStore, findKeys, removeKeys, corruptValue, setFreeSpace };
}
