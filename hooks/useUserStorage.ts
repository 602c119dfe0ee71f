import { useUserServices } from "@/hooks/useUserServices";
import type { JsonStorage } from "@/services/storage/json-storage";

/** Returns the signed-in user's storage for screen state, which is not synced. */
export function useUserStorage(): JsonStorage {
  return useUserServices().storage;
}
