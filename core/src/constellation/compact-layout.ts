import { getBounds, getDistance } from "../writing/index.ts";
import { buildForest, type TreeNode } from "./forest.ts";
import { listPartLinks, type Sky } from "./sky.ts";
import { createSlots, takeNearestSlot, type Slot } from "./slots.ts";
import { STAR_RADIUS, type Star } from "./star.ts";

interface Spacing {
  /** Between any two slots, in layout units. */
  minDistance: number;
  /** Empty slots for each star. */
  gapRatio: number;
}

/** About as many stars as can be read on one screen of a phone. */
const MAX_DENSE_STAR_COUNT = 200;
const DENSE_SPACING: Spacing = { minDistance: 2.6 * STAR_RADIUS, gapRatio: 0.15 };
/** A larger sky has to be zoomed anyway, so its trees stand apart. */
const SPARSE_SPACING: Spacing = { minDistance: 3 * STAR_RADIUS, gapRatio: 1 };
/** In layout units: about the distance between neighbouring slots. */
const MAX_ADJACENT_DISTANCE = 4 * STAR_RADIUS;
/** A star tries only the positions this close to the centre of its linked stars. */
const SWAP_RADIUS = 6 * STAR_RADIUS;
const SWAP_PASS_COUNT = 3;

/**
 * Packs `sourceStars`, given in path order, into a rounded rectangle of `aspectRatio` (width over
 * height). Small trees of linked stars grow over fixed slots, so no two stars can overlap.
 */
export function createCompactSky(sourceStars: readonly Star[], aspectRatio: number): Sky {
  const stars = sourceStars.map((star) => ({ ...star }));
  const nodes = buildForest(stars);
  const siblingLinks = nodes.flatMap(({ star, parent, isSibling }) =>
    parent && isSibling ? [{ from: parent.star, to: star }] : [],
  );
  const sky = { stars, partLinks: listPartLinks(stars), siblingLinks };

  const isDense = stars.length <= MAX_DENSE_STAR_COUNT;
  placeTrees(nodes, isDense ? DENSE_SPACING : SPARSE_SPACING, aspectRatio);
  if (isDense) shortenLinks(sky);
  return sky;
}

/** Works outwards from the centre, with the largest tree first. */
function placeTrees(nodes: readonly TreeNode[], spacing: Spacing, aspectRatio: number): void {
  const { minDistance, gapRatio } = spacing;
  const slots = createSlots(Math.ceil(nodes.length * (1 + gapRatio)), minDistance, aspectRatio);
  let starCount = 0;
  let gapCount = 0;
  for (const root of nodes.filter(({ parent }) => !parent).sort((a, b) => b.size - a.size)) {
    for (const slot of placeSubtree(root, slots[starCount + gapCount]!)) {
      starCount += 1;
      // Reserves empty slots around the tree.
      for (; gapCount + 1 <= starCount * gapRatio; gapCount += 1) takeNearestSlot(slot);
    }
  }
}

/** Returns the slots that it has used. */
function placeSubtree({ star, children }: TreeNode, target: Slot): Slot[] {
  const slot = takeNearestSlot(target);
  Object.assign(star, { x: slot.x, y: slot.y });
  // Leaves first: a large subtree would take all the slots around its parent.
  children.sort((a, b) => a.size - b.size);
  return [slot, ...children.flatMap((child) => placeSubtree(child, slot))];
}

/** A tree places a star beside only one of its parts. Swaps bring it nearer to the others. */
function shortenLinks({ stars, partLinks, siblingLinks }: Sky): void {
  const neighbors = new Map(stars.map((star): [Star, Star[]] => [star, []]));
  for (const { from, to } of [...partLinks, ...siblingLinks]) {
    neighbors.get(from)?.push(to);
    neighbors.get(to)?.push(from);
  }
  const vertices = [...neighbors].map(([star, linkedStars]) => ({ star, linkedStars }));

  for (let pass = 0; pass < SWAP_PASS_COUNT; pass += 1) {
    for (const vertex of vertices) {
      if (getLinkCost(vertex) <= vertex.linkedStars.length * MAX_ADJACENT_DISTANCE ** 2) continue;
      const { center } = getBounds(vertex.linkedStars);
      for (const other of vertices) {
        if (getDistance(other.star, center) > SWAP_RADIUS) continue;
        const previousCost = getLinkCost(vertex) + getLinkCost(other);
        swapPositions(vertex.star, other.star);
        const isShorter = getLinkCost(vertex) + getLinkCost(other) < previousCost;
        if (!isShorter) swapPositions(vertex.star, other.star);
      }
    }
  }
}

/** Squared, because one long link passes behind other stars, and two short ones do not. */
function getLinkCost({ star, linkedStars }: { star: Star; linkedStars: Star[] }): number {
  return linkedStars.reduce((sum, other) => sum + getDistance(star, other) ** 2, 0);
}

function swapPositions(a: Star, b: Star): void {
  const { x, y } = a;
  a.x = b.x;
  a.y = b.y;
  b.x = x;
  b.y = y;
}
