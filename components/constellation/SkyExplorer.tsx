import {
  findNearestStar,
  fitCamera,
  getCatalogueIndex,
  getHomeStars,
  STAR_RADIUS,
  toLayoutPoint,
  type Point,
  type Sky,
  type Star,
} from "@sumizora/core";
import { router } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { formatLevel } from "@/components/kanji/LevelBadge";
import type { SkyFilter } from "@/components/sky/useSky";
import { GestureArea } from "@/components/ui/GestureArea";
import { COLUMN_STYLE, GAP, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { openKanjiPage } from "@/services/navigation";

import { describeStar } from "./describe-star";
import { MouseArea } from "./MouseArea";
import { MovingSky } from "./MovingSky";
import { SkyControls } from "./SkyControls";
import { StarCard } from "./StarCard";
import { FirstStarMarker, StarFocus } from "./StarFocus";
import { useSkyCamera } from "./useSkyCamera";
import { useSkyGestures } from "./useSkyGestures";

/** The part of the height that the header and the tab bar leave clear. */
const CLEAR_HEIGHT_RATIO = 0.68;
/** At this scale the whole sky still fills a phone's screen. */
const MIN_HOME_SCALE = 0.25;

/** What to show. Each new object moves the camera, even one with the same fields. */
export interface SkyTarget {
  filter: SkyFilter;
  starId?: string;
}

interface SkyExplorerProps {
  sky: Sky;
  target: SkyTarget;
  onReturnHome: () => void;
}

/** The interactive sky and its controls. Fills the window. */
export function SkyExplorer({ sky, target, onReturnHome }: SkyExplorerProps) {
  const size = useWindowDimensions();
  const { bottom } = useScreenInsets();
  const allPositions = useMemo(() => getCatalogueIndex().items.map(({ star }) => star), []);
  const [initialCamera] = useState(() => getTargetCamera(target.starId));
  const camera = useSkyCamera(initialCamera, allPositions, size);
  const [selection, setSelection] = useState({ target, starId: target.starId });
  const [hoveredId, setHoveredId] = useState<string>();

  const selectedId = selection.target === target ? selection.starId : target.starId;
  const selectStar = (starId?: string) => setSelection({ target, starId });
  const focusedStar = sky.stars.find(({ item }) => item.id === (hoveredId ?? selectedId));
  const litStarCount = sky.stars.filter((star) => star.brightness > 0).length;
  const firstStar = target.filter === "all" && litStarCount === 0 ? sky.stars[0] : undefined;

  function getTargetCamera(starId?: string) {
    const clearSize = { width: size.width, height: size.height * CLEAR_HEIGHT_RATIO };
    const fitted = fitCamera(getTargetStars(sky, { ...target, starId }), clearSize);
    return target.filter === "all"
      ? { ...fitted, scale: Math.max(fitted.scale, MIN_HOME_SCALE) }
      : fitted;
  }

  /** Zooming in heads for the nearest star, so that it never ends in empty sky. */
  function zoomByButton(factor: number): void {
    const liveCamera = camera.getCamera();
    const nearestStar = factor > 1 ? findNearestStar(sky, liveCamera, Infinity) : undefined;
    const { x, y } = nearestStar ?? liveCamera;
    camera.animateTo({ x, y, scale: liveCamera.scale * factor });
  }

  function findStarId(screenPoint: Point): string | undefined {
    const liveCamera = camera.getCamera();
    const maxDistance = Math.max(STAR_RADIUS, MIN_TOUCH_SIZE / 2 / liveCamera.scale);
    return findNearestStar(sky, toLayoutPoint(screenPoint, liveCamera, size), maxDistance)?.item.id;
  }

  const moveToTarget = useEffectEvent(() => camera.animateTo(getTargetCamera(selectedId)));
  // Newly lit stars change where home is.
  useEffect(() => moveToTarget(), [target, litStarCount]);

  const { gesture, pressableProps } = useSkyGestures(camera, {
    onTap(point) {
      const starId = findStarId(point);
      if (starId) openKanjiPage(starId);
      else selectStar(undefined);
    },
    onLongPress: (point) => selectStar(findStarId(point)),
  });

  function renderOverlay(scale: number) {
    if (focusedStar) return <StarFocus sky={sky} star={focusedStar} scale={scale} />;
    return firstStar && <FirstStarMarker star={firstStar} scale={scale} />;
  }

  return (
    <>
      <MouseArea
        onZoom={camera.zoomAbout}
        onHover={(point) => setHoveredId(point && findStarId(point))}
      >
        <GestureArea gesture={gesture}>
          <Pressable
            {...pressableProps}
            testID="sky"
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
          >
            <MovingSky
              sky={sky}
              size={size}
              camera={camera}
              initialCamera={initialCamera}
              renderOverlay={renderOverlay}
            />
          </Pressable>
        </GestureArea>
      </MouseArea>

      <View style={[styles.footer, { bottom }]}>
        {focusedStar && (
          <StarCard
            star={focusedStar}
            caption={`${formatLevel(focusedStar.item)} · ${describeStar(focusedStar)}`}
            onClear={() => selectStar(undefined)}
          />
        )}
        {!focusedStar && firstStar && (
          <StarCard star={firstStar} caption="Your first star to light" />
        )}
        <SkyControls
          onZoom={zoomByButton}
          onReturnHome={onReturnHome}
          onListStars={() =>
            router.push({
              pathname: "/stars",
              params: { filter: target.filter, ...camera.getCamera() },
            })
          }
        />
      </View>
    </>
  );
}

function getTargetStars(sky: Sky, { filter, starId }: SkyTarget): readonly Star[] {
  const star = sky.stars.find(({ item }) => item.id === starId);
  if (star) return [star];
  return filter === "all" ? getHomeStars(sky) : sky.stars;
}

const styles = StyleSheet.create({
  footer: {
    ...COLUMN_STYLE,
    position: "absolute",
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: GAP,
    pointerEvents: "box-none",
  },
});
