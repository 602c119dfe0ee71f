import { type CompiledItem, compileItems } from "../compile.ts";
import { loadContent } from "../load-content.ts";
import type { Content } from "../read-content.ts";

export interface Draft {
  content: Content;
  /** In path order. */
  items: CompiledItem[];
  itemsById: ReadonlyMap<string, CompiledItem>;
}

/** Compiles the content for the editing tools, which must work while it still has errors. */
export function loadDraft(rootDirectory: string): Draft {
  const { content, definitions, errors } = loadContent(rootDirectory);
  if (errors.length > 0) {
    console.warn(`Content errors: ${errors.length}. "npm run content:check" lists them.`);
  }
  const items = compileItems(content, definitions);
  return { content, items, itemsById: new Map(items.map((item) => [item.id, item])) };
}
