import {
  centerInBand,
  CLOSE_UP_SCALE,
  findNearestStar,
  findStar,
  isInView,
  isStarLit,
  toLayoutPoint,
  type Camera,
  type Point,
  type Sky,
  type ViewSize,
} from "@sumizora/core";
import { useEffect, useEffectEvent, useState } from "react";

import { useSkyCamera } from "./useSkyCamera";

/** Each new object with a `starId` moves the camera, even to the same star. */
export interface StarSelection {
  starId?: string;
}

interface GuidedCameraOptions {
  sky: Sky;
  selection: StarSelection;
  size: ViewSize;
  /** The strip of the screen that nothing covers. */
  band: ViewSize & { top: number };
  frameHome: (sky: Sky, size: ViewSize) => Camera;
}

/** A camera that follows the selected star, and otherwise shows what `frameHome` returns. */
export function useGuidedCamera({ sky, selection, size, band, frameHome }: GuidedCameraOptions) {
  const selectedStar = findStar(sky, selection.starId);
  const litStarCount = sky.stars.filter(isStarLit).length;

  const centerOn = ({ x, y }: Point, scale: number) => centerInBand({ x, y, scale }, band, size);
  const getTarget = (scale: number) =>
    selectedStar ? centerOn(selectedStar, scale) : centerInBand(frameHome(sky, band), band, size);

  const [initialCamera] = useState(() => getTarget(CLOSE_UP_SCALE));
  const [homeRequestCount, setHomeRequestCount] = useState(0);
  const camera = useSkyCamera(initialCamera, sky.stars, size);

  const moveToTarget = useEffectEvent(() => camera.animateTo(getTarget(camera.scale.get())));
  useEffect(() => moveToTarget(), [homeRequestCount, litStarCount, size]);
  useEffect(() => {
    if (selection.starId !== undefined) moveToTarget();
  }, [selection]);

  /** Keeps to the selected star. Otherwise zooming in heads for a star, and never for empty sky. */
  function zoomBy(factor: number): void {
    const liveCamera = camera.getCamera();
    const bandCenter = { x: size.width / 2, y: band.top + band.height / 2 };
    let anchor = toLayoutPoint(bandCenter, liveCamera, size);
    if (selectedStar && isInView(selectedStar, liveCamera, size)) anchor = selectedStar;
    else if (factor > 1) anchor = findNearestStar(sky.stars, anchor);
    camera.animateTo(centerOn(anchor, camera.clampScale(liveCamera.scale * factor)));
  }

  // Through state, because the band changes when the same press clears the selection.
  const requestHome = () => setHomeRequestCount(homeRequestCount + 1);

  return { camera, initialCamera, zoomBy, requestHome };
}
