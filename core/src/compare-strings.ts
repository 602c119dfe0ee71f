/** Compares by UTF-16 code units. Unlike `localeCompare`, it gives one order on every device. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
