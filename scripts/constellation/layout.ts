import { forceCollide, forceLink, forceManyBody, forceSimulation, forceX, forceY } from "d3-force";
import { packEnclose, packSiblings } from "d3-hierarchy";

import type { StarPosition } from "../../core/src/catalogue/types.ts";
import { STAR_RADIUS } from "../../core/src/constellation/star.ts";
import { groupIntoFamilies, type LayoutItem } from "./families.ts";

const LINK_LENGTH = 3 * STAR_RADIUS;
const COLLISION_RADIUS = 1.3 * STAR_RADIUS;
const FAMILY_MARGIN = 0.5 * STAR_RADIUS;
const SIMULATION_TICK_COUNT = 200;

/** Lays out `items`, given in path order. The result is the same on every run. */
export function computeStarPositions(items: readonly LayoutItem[]): Map<string, StarPosition> {
  // packSiblings spirals outwards in input order, which puts the start of the path at the centre.
  const families = packSiblings(groupIntoFamilies(items).map(layOutFamily));
  return new Map(
    families.flatMap((family) =>
      family.stars.map(({ id, x, y }) => [
        id,
        { x: Math.round(family.x + x), y: Math.round(family.y + y) },
      ]),
    ),
  );
}

/** Returns the family's enclosing radius, and its stars relative to the centre of that circle. */
function layOutFamily(members: readonly LayoutItem[]) {
  // d3-force assigns its deterministic initial position to nodes whose coordinates are NaN.
  const nodes = members.map(({ id }) => ({ id, x: NaN, y: NaN, r: STAR_RADIUS }));
  const memberIds = new Set(members.map(({ id }) => id));
  const links = members.flatMap(({ id, componentIds }) =>
    componentIds
      .filter((source) => memberIds.has(source))
      .map((source) => ({ source, target: id })),
  );
  const linkForce = forceLink<(typeof nodes)[number], (typeof links)[number]>(links)
    .id(({ id }) => id)
    .distance(LINK_LENGTH);

  forceSimulation(nodes)
    .stop()
    .force("link", linkForce)
    .force("charge", forceManyBody().strength(-45))
    .force("collide", forceCollide(COLLISION_RADIUS).iterations(2))
    .force("x", forceX().strength(0.08))
    .force("y", forceY().strength(0.08))
    .tick(SIMULATION_TICK_COUNT);

  const circle = packEnclose(nodes);
  return {
    r: circle.r + FAMILY_MARGIN,
    stars: nodes.map(({ id, x, y }) => ({ id, x: x - circle.x, y: y - circle.y })),
  };
}
