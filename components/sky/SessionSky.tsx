import { frameLargestCluster, type Star, type ViewSize } from "@sumizora/core";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { LearnerSky } from "./LearnerSky";
import { SkyBackdrop } from "./SkyBackdrop";
import { SkyCanvas, SkyDrawing, type SkyView } from "./SkyDrawing";
import { useSky } from "./useSky";

/** A backdrop that lights up the stars of `kanjiIds`, close up. */
export function SessionSky({ kanjiIds }: { kanjiIds: readonly string[] }) {
  const sky = useSky();
  const backdropProps = useMemo(() => {
    const isSessionStar = (star: Star) => kanjiIds.includes(star.item.id);
    const sessionStars = sky.stars.filter(isSessionStar);
    if (sessionStars.length === 0) return undefined;
    return {
      sky: {
        ...sky,
        stars: sky.stars.map((star) => (isSessionStar(star) ? { ...star, brightness: 0 } : star)),
      },
      renderOverlay: (view: SkyView) => <FadingInStars stars={sessionStars} {...view} />,
      getCamera({ width, height }: ViewSize) {
        // Frames the stars in the band between the status bar and the text.
        const camera = frameLargestCluster(sessionStars, { width, height: 0.6 * height });
        return { ...camera, y: camera.y + (0.13 * height) / camera.scale };
      },
    };
  }, [kanjiIds, sky]);

  return backdropProps ? <SkyBackdrop {...backdropProps} /> : <LearnerSky />;
}

function FadingInStars({ stars, ...view }: SkyView & { stars: readonly Star[] }) {
  const litStars = stars.map((star) => ({ ...star, brightness: 1 }));
  return (
    <Animated.View entering={FadeIn.delay(250).duration(900)} style={StyleSheet.absoluteFill}>
      <SkyCanvas {...view}>
        <SkyDrawing sky={{ stars: litStars, familyLinks: [], crossLinks: [] }} {...view} />
      </SkyCanvas>
    </Animated.View>
  );
}
