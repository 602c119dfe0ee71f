import escapeHtml from "escape-html";

import { getPartName } from "../../../core/src/catalogue/names.ts";
import type { CompiledItem } from "../compile.ts";
import { getComponents } from "../definitions.ts";
import type { Draft } from "./load-draft.ts";

const PART_COLORS = ["#d9480f", "#0b8a7d", "#7a3fd1", "#1864ab"];
const UNCOVERED_COLOR = "#111";

const STYLE = `
  body { display: grid; grid-template-columns: repeat(auto-fill, 156px); margin: 8px; font: 12px sans-serif }
  figure { margin: 0; padding: 4px; outline: 1px solid #ddd; text-align: center }
  svg { fill: none; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round }
  ul { display: flex; justify-content: center; gap: 4px; margin: 0; padding: 0; list-style: none; font-size: 10px }`;

function renderStrokes(
  strokes: readonly string[],
  size: number,
  getColor: (strokeIndex: number) => string,
): string {
  const paths = strokes.map((stroke, index) => `<path d="${stroke}" stroke="${getColor(index)}"/>`);
  return `<svg viewBox="0 0 109 109" width="${size}" height="${size}">${paths.join("")}</svg>`;
}

function renderItem(item: CompiledItem, draft: Draft): string {
  const getPartColor = (id = "") => PART_COLORS[item.componentIds.indexOf(id)] ?? UNCOVERED_COLOR;
  const figure = renderStrokes(item.strokes, 100, (index) =>
    getPartColor(item.parts.find((part) => part.strokeIndexes.includes(index))?.id),
  );
  // Each part is drawn from its own strokes, so a wrong shape or stroke range stands out.
  const legend = getComponents(item, draft.itemsById).map((component) => {
    const drawing = renderStrokes(component.strokes, 34, () => getPartColor(component.id));
    return `<li>${drawing}<br>${escapeHtml(getPartName(component))}</li>`;
  });
  const caption = escapeHtml(`${item.pathOrder} ${item.id} ${item.keyword}`);
  return `<figure><figcaption>${caption}</figcaption>${figure}<ul>${legend.join("")}</ul></figure>`;
}

/** Returns an HTML page of `items` with a colour for each part. Strokes in no part are black. */
export function renderContactSheet(items: readonly CompiledItem[], draft: Draft): string {
  const figures = items.map((item) => renderItem(item, draft)).join("\n");
  return `<!doctype html><html lang="ja"><meta charset="utf-8"><title>Parts</title><style>${STYLE}</style>\n${figures}\n`;
}
