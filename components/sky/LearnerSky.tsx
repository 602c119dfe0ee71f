import { fitCamera, getHomeStars, type ViewSize } from "@sumizora/core";
import { memo, useCallback } from "react";

import { useSky } from "@/hooks/useSky";

import { SkyBackdrop } from "./SkyBackdrop";

const MAX_SCALE = 0.45;

/** The learner's own stars from afar, as a backdrop. The view widens as they learn. */
export const LearnerSky = memo(function LearnerSky() {
  const sky = useSky();
  const getCamera = useCallback(
    ({ width, height }: ViewSize) => {
      const camera = fitCamera(
        getHomeStars(sky),
        { width: 2 * width, height: Infinity },
        MAX_SCALE,
      );
      // Raises the stars above the faded part of the backdrop.
      return { ...camera, y: camera.y + (0.28 * height) / camera.scale };
    },
    [sky],
  );
  return <SkyBackdrop sky={sky} getCamera={getCamera} darkAt={0.54} />;
});
