import type { CompiledItem } from "../compile.ts";
import { toOfficialForms } from "../sources/kanjidic.ts";
import type { Draft } from "./load-draft.ts";

export const SELECTION_USAGE = "FROM TO | all | free | cut-outs | CHARACTERS";

/** Returns the items that command-line `args` select, in path order. See `SELECTION_USAGE`. */
export function selectItems(args: readonly string[], { content, items }: Draft): CompiledItem[] {
  const selection = toOfficialForms(args.join(" "));
  const [, from, to] = /^(\d+)[ -](\d+)$/.exec(selection) ?? [];
  if (from)
    return items.filter(({ pathOrder }) => pathOrder >= Number(from) && pathOrder <= Number(to));
  if (selection === "all") return items;
  if (selection === "free") return items.filter((item) => item.tier === "free");
  if (selection === "cut-outs")
    return items.filter((item) => content.components.get(item.id)?.strokes_from);
  return items.filter((item) => selection.includes(item.id));
}
