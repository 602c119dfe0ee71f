/** Where `localStorage` throws, MMKV silently falls back to memory, which a reload would lose. */
export function isStorageAllowed(): boolean {
  try {
    return window.localStorage !== null;
  } catch {
    return false;
  }
}
