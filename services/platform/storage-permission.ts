export function isStorageAllowed(): boolean {
  return true;
}
