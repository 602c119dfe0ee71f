import {
  findStar,
  frameAllStars,
  frameLatestStars,
  getHomeStars,
  isStarLit,
  type Camera,
  type Sky,
  type Star,
  type ViewSize,
} from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatLevel } from "@/components/kanji/LevelBadge";
import type { LinkKind } from "@/components/sky/link-styles";
import { IconButton } from "@/components/ui/IconButton";
import { COLUMN_STYLE } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { describeStar } from "./describe-star";
import { InteractiveSky } from "./InteractiveSky";
import { RelativeChips } from "./RelativeChips";
import { SkyFooter } from "./SkyFooter";
import { SkyKey } from "./SkyKey";
import { StarCard } from "./StarCard";
import { useGuidedCamera, type StarSelection } from "./useGuidedCamera";
import { useRelatives } from "./useRelatives";
import type { SkyBands } from "./useSkyBands";

const ZOOM_STEP = 1.8;
const BUTTON_COLORS = { color: "skyText", background: "skyControl" } as const;

interface SkyExplorerProps {
  /** Not empty. */
  sky: Sky;
  wholeSky: Sky;
  size: ViewSize;
  bands: SkyBands;
  selection: StarSelection;
  onSelectStar: (starId: string | undefined) => void;
  onListStars: (camera: Camera) => void;
}

/** The interactive sky, with its card and controls. Fills its parent. */
export function SkyExplorer(props: SkyExplorerProps) {
  const { sky, wholeSky, size, bands, selection, onSelectStar, onListStars } = props;
  const { top } = useScreenInsets();
  const [hoveredId, setHoveredId] = useState<string>();

  // The selected star keeps its card under a filter that hides it.
  const selectedStar = findStar(wholeSky, selection.starId);
  const focusedId = selectedStar?.item.id ?? hoveredId;
  const focusedStar = findStar(sky, focusedId);
  const homeStar = sky === wholeSky ? getHomeStars(sky)[0] : undefined;
  const relatives = useRelatives(focusedId);
  // Labels that followed a hover would move away under the pointer.
  const highlightedIds =
    selectedStar && focusedStar
      ? [selectedStar.item.id, ...relatives.flatMap(({ ids }) => ids)]
      : undefined;

  const idleBand = homeStar ? bands.withCard : bands.withoutCard;
  const band = selectedStar ? bands.withRelatives : idleBand;
  const { camera, initialCamera, zoomBy, requestHome } = useGuidedCamera({
    sky,
    selection,
    size,
    band,
    frameHome: homeStar ? frameLatestStars : frameAllStars,
  });

  function returnHome(): void {
    onSelectStar(undefined);
    requestHome();
  }

  function renderCard() {
    if (selectedStar) {
      return (
        <StarCard
          key={selectedStar.item.id}
          star={selectedStar}
          caption={formatCaption(selectedStar, focusedStar !== undefined)}
          onClear={() => onSelectStar(undefined)}
        >
          <RelativeChips
            wholeSky={wholeSky}
            star={selectedStar}
            relatives={relatives}
            onSelectStar={onSelectStar}
          />
        </StarCard>
      );
    }
    if (focusedStar) {
      return (
        <View style={styles.hoverCard}>
          <StarCard star={focusedStar} caption={formatCaption(focusedStar, true)} />
        </View>
      );
    }
    if (!homeStar) return null;
    const caption = isStarLit(homeStar) ? "Your newest star" : "Your first star to light";
    return <StarCard star={homeStar} caption={caption} />;
  }

  const idleKinds: LinkKind[] = sky.siblingLinks.length > 0 ? ["part", "sibling"] : ["part"];
  return (
    <>
      <InteractiveSky
        sky={sky}
        size={size}
        camera={camera}
        initialCamera={initialCamera}
        homeStar={homeStar}
        focusedStar={focusedStar}
        relatives={relatives}
        highlightedIds={highlightedIds}
        onSelectStar={onSelectStar}
        onHoverStar={setHoveredId}
      />
      <View style={[styles.corner, { top }]}>
        <IconButton
          {...BUTTON_COLORS}
          icon="list"
          label="List the stars in view"
          onPress={() => onListStars(camera.getCamera())}
        />
      </View>
      <SkyFooter card={renderCard()} isStacked={bands.isFooterStacked}>
        <SkyKey
          kinds={focusedStar ? relatives.map(({ kind }) => kind) : idleKinds}
          hasHint={!selectedStar}
        />
        <IconButton
          {...BUTTON_COLORS}
          icon="remove"
          label="Zoom out"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          {...BUTTON_COLORS}
          icon="add"
          label="Zoom in"
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton {...BUTTON_COLORS} icon="locate" label="Go to my stars" onPress={returnHome} />
      </SkyFooter>
    </>
  );
}

function formatCaption(star: Star, isDrawn: boolean): string {
  return `${formatLevel(star.item)} · ${isDrawn ? describeStar(star) : "Hidden by this filter"}`;
}

const styles = StyleSheet.create({
  corner: {
    ...COLUMN_STYLE,
    position: "absolute",
    zIndex: 1,
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  // A card that took the pointer would end the hover that shows it.
  hoverCard: { pointerEvents: "none" },
});
