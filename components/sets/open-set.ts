import type { SetSource } from "@sumizora/core";
import { router, type Href } from "expo-router";

/** Pushes onto the stack of the current tab. */
export function openSet(source: SetSource): void {
  router.push(getSetHref(source));
}

export function getSetHref(source: SetSource): Href {
  switch (source.type) {
    case "level":
      return { pathname: "/levels/[name]", params: { name: `N${source.level}` } };
    case "list":
      return { pathname: "/lists/[id]", params: { id: source.listId } };
    case "unsaved":
      return { pathname: "/lists/new", params: { kanji: source.kanji } };
    case "tricky":
      return "/tricky";
    case "marked":
      return "/marked";
  }
}
