import { router } from "expo-router";

/** Goes back, or to Study when the screen was opened by URL and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Pushes onto the stack of the current tab. */
export function openKanjiPage(id: string): void {
  router.push({ pathname: "/kanji/[id]", params: { id } });
}
