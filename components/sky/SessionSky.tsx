import {
  centerInBand,
  createCompactSky,
  createSky,
  frameAllStars,
  getCatalogueIndex,
  selectLabelledStars,
  type ViewSize,
} from "@sumizora/core";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { GUTTER, MAX_COLUMN_WIDTH, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { ShowcaseSky } from "./ShowcaseSky";
import { SkyDrawing } from "./SkyDrawing";
import { STAR_BAND_RATIO } from "./SkyScreen";

/** A SkyScreen's backdrop, in which the stars of `kanjiIds` light up together. */
export function SessionSky({ kanjiIds }: { kanjiIds: readonly string[] }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <ShowcaseSky learnedFraction={0} />
      {size && kanjiIds.length > 0 && <SessionStars kanjiIds={kanjiIds} size={size} />}
    </View>
  );
}

function SessionStars({ kanjiIds, size }: { kanjiIds: readonly string[]; size: ViewSize }) {
  const { top } = useScreenInsets();
  // Below the status bar and the camera cutout, above the title, and between the corner buttons.
  const band = {
    top,
    width: Math.min(size.width - 2 * (GUTTER + MIN_TOUCH_SIZE), MAX_COLUMN_WIDTH),
    height: Math.max(STAR_BAND_RATIO * size.height - top, MIN_TOUCH_SIZE),
  };
  const items = getCatalogueIndex().items.filter(({ id }) => kanjiIds.includes(id));
  const litSky = createSky(items, { isLocked: () => false, getBrightness: () => 1 });
  const sky = createCompactSky(litSky.stars, band.width / band.height);
  const camera = centerInBand(frameAllStars(sky, band), band, size);

  return (
    <Animated.View
      testID="session-stars"
      entering={FadeIn.delay(250).duration(900)}
      style={StyleSheet.absoluteFill}
    >
      <SkyDrawing
        sky={sky}
        labelledStars={selectLabelledStars(sky, camera.scale)}
        camera={camera}
        size={size}
      />
    </Animated.View>
  );
}
