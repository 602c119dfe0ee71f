import { createSky, getCatalogueIndex, type ViewSize } from "@sumizora/core";

import { SkyBackdrop } from "./SkyBackdrop";

/** In layout units. */
const VISIBLE_WIDTH = 1100;

/** A backdrop of the sky as it looks `learnedFraction` of the way along the path. */
export function ShowcaseSky(props: { learnedFraction: number }) {
  const { items } = getCatalogueIndex();
  const learnedCount = props.learnedFraction * items.length;
  const sky = createSky(items, {
    isLocked: () => false,
    getBrightness: ({ pathOrder }) =>
      pathOrder > learnedCount ? 0 : 1 - 0.8 * Math.sqrt(pathOrder / learnedCount),
  });
  return <SkyBackdrop sky={sky} getCamera={getShowcaseCamera} />;
}

function getShowcaseCamera({ width }: ViewSize) {
  return { x: 0, y: 0, scale: Math.min(width / VISIBLE_WIDTH, 0.7) };
}
