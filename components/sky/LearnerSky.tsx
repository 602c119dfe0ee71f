import { fitCamera, getHomeStars, type ViewSize } from "@sumizora/core";
import { useCallback } from "react";

import { SkyBackdrop } from "./SkyBackdrop";
import { useSky } from "./useSky";

const MIN_SCALE = 0.2;
const MAX_SCALE = 0.45;
/** The top part of the backdrop, above its text. */
const STAR_BAND_RATIO = 0.44;

/** The learner's own stars from afar, as a backdrop. The view widens as they learn. */
export function LearnerSky() {
  const sky = useSky();
  const getCamera = useCallback(
    ({ width, height }: ViewSize) => {
      const band = { width, height: STAR_BAND_RATIO * height };
      const { x, y, scale: fittedScale } = fitCamera(getHomeStars(sky), band, MAX_SCALE);
      const scale = Math.max(fittedScale, MIN_SCALE);
      return { x, y: y + (height - band.height) / 2 / scale, scale };
    },
    [sky],
  );
  return <SkyBackdrop sky={sky} getCamera={getCamera} darkAt={0.6} />;
}
