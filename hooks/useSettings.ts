import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";

export function useSettings() {
  const { store, updateSettings } = useUserServices().settings;
  return { settings: useStore(store), updateSettings };
}
