import { listSetItems, type SetScope, type SetSource } from "@sumizora/core";

import { truncateText } from "@/services/truncate-text";

const MAX_NAME_KANJI = 6;

export function getSetName(source: SetSource, scope: SetScope): string {
  switch (source.type) {
    case "level":
      return `N${source.level}`;
    case "list":
      return scope.lists.get(source.listId)?.name ?? "List";
    case "unsaved": {
      const ids = listSetItems(source, scope).map(({ id }) => id);
      return truncateText(ids.join(""), MAX_NAME_KANJI);
    }
    case "tricky":
      return "Tricky kanji";
    case "marked":
      return "Marked as known";
  }
}
