import {
  findStars,
  findTappedStar,
  selectLabelledStars,
  toLayoutPoint,
  type Camera,
  type Point,
  type Sky,
  type Star,
  type ViewSize,
} from "@sumizora/core";
import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { SkyDrawing } from "@/components/sky/SkyDrawing";
import { GestureArea } from "@/components/ui/GestureArea";
import { openKanjiPage } from "@/services/navigation";

import { MouseArea } from "./MouseArea";
import { MovingSky } from "./MovingSky";
import { HomeStarMarker, StarFocus } from "./StarFocus";
import type { RelativeGroup } from "./useRelatives";
import type { SkyCamera } from "./useSkyCamera";
import { useSkyGestures } from "./useSkyGestures";

interface InteractiveSkyProps {
  sky: Sky;
  size: ViewSize;
  camera: SkyCamera;
  initialCamera: Camera;
  homeStar: Star | undefined;
  focusedStar: Star | undefined;
  relatives: readonly RelativeGroup[];
  /** These stars get their labels first, in this order, and the others are dimmed. */
  highlightedIds: readonly string[] | undefined;
  onSelectStar: (starId: string | undefined) => void;
  onHoverStar: (starId: string | undefined) => void;
}

/** The drawing of the sky, with its gestures. Fills its parent. */
export function InteractiveSky(props: InteractiveSkyProps) {
  const { sky, size, camera, homeStar, focusedStar, relatives, highlightedIds } = props;
  const { onSelectStar, onHoverStar } = props;
  const [drawnCamera, setDrawnCamera] = useState(props.initialCamera);
  const { scale } = drawnCamera;
  const labelledStars = selectLabelledStars(sky, scale, highlightedIds);
  const highlightedStars = highlightedIds && new Set(findStars(sky, highlightedIds));

  function findStarId(screenPoint: Point): string | undefined {
    const point = toLayoutPoint(screenPoint, camera.getCamera(), size);
    return findTappedStar({ stars: sky.stars, labelledStars, scale }, point)?.item.id;
  }

  const { gesture, pressableProps } = useSkyGestures(camera, {
    onTap(point) {
      const starId = findStarId(point);
      if (starId) openKanjiPage(starId);
      else onSelectStar(undefined);
    },
    onLongPress: (point) => onSelectStar(findStarId(point)),
  });

  const renderDrawing = (drawnSize: ViewSize) => (
    <SkyDrawing
      sky={sky}
      labelledStars={labelledStars}
      highlightedStars={highlightedStars}
      camera={drawnCamera}
      size={drawnSize}
    >
      {focusedStar && (
        <StarFocus sky={sky} star={focusedStar} relatives={relatives} scale={scale} />
      )}
      {!focusedStar && homeStar && <HomeStarMarker star={homeStar} scale={scale} />}
    </SkyDrawing>
  );

  return (
    <MouseArea
      onZoom={camera.zoomAbout}
      onHover={(point) => onHoverStar(point && findStarId(point))}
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
            size={size}
            camera={camera}
            drawnCamera={drawnCamera}
            onRedraw={setDrawnCamera}
            renderDrawing={renderDrawing}
          />
        </Pressable>
      </GestureArea>
    </MouseArea>
  );
}
