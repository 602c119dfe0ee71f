import type { Point, StarLink } from "@sumizora/core";

// Thousands of SVG elements mount slowly, so stars and links of one style share one Path.

/** With round caps, each point becomes a dot whose diameter is the stroke width. */
export function formatDotsPath(points: readonly Point[]): string {
  return points.map(({ x, y }) => `M${x} ${y}h.01`).join("");
}

export function formatLinksPath(links: readonly StarLink[]): string {
  return links.map(({ part, user }) => `M${part.x} ${part.y}L${user.x} ${user.y}`).join("");
}
