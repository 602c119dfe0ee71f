import { router } from "expo-router";

/** Shows an item's lesson again, over the current screen. It changes no state and earns no XP. */
export function openItemSheet(id: string): void {
  router.push({ pathname: "/item/[id]", params: { id } });
}
