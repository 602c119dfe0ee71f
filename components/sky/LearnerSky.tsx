import { centerInBand, fitCamera, getHomeStars, type ViewSize } from "@sumizora/core";

import { SkyBackdrop } from "./SkyBackdrop";
import { useSky } from "./useSky";

const MIN_SCALE = 0.2;
const MAX_SCALE = 0.45;
/** The top part of the backdrop, above its text. */
const STAR_BAND_RATIO = 0.44;

/** The learner's own stars from afar, as a backdrop. The view widens as they learn. */
export function LearnerSky() {
  const sky = useSky();

  function getCamera(size: ViewSize) {
    const band = { top: 0, width: size.width, height: STAR_BAND_RATIO * size.height };
    const fitted = fitCamera(getHomeStars(sky), band, MAX_SCALE);
    return centerInBand({ ...fitted, scale: Math.max(fitted.scale, MIN_SCALE) }, band, size);
  }

  return <SkyBackdrop sky={sky} getCamera={getCamera} darkAt={0.6} />;
}
