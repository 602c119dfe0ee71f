import type { Point, StarLink } from "@sumizora/core";
import { Platform } from "react-native";

/** With "none", iOS also clips to the stroke's outline, which doubles the work and fades thin lines. */
export const UNFILLED = Platform.OS === "ios" ? "transparent" : "none";

// Thousands of SVG elements mount slowly, so stars and links of one style share one Path.

/** With round caps, each point becomes a dot whose diameter is the stroke width. */
export function formatDotsPath(points: readonly Point[]): string {
  return points.map(({ x, y }) => `M${x} ${y}h.01`).join("");
}

export function formatLinksPath(links: readonly StarLink[]): string {
  return links.map(({ from, to }) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join("");
}
