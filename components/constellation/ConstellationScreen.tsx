import { findStar, type ViewSize } from "@sumizora/core";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SkyGround } from "@/components/sky/SkyGradients";
import { SkyStatusBar } from "@/components/sky/SkyStatusBar";
import { FirstSyncGate } from "@/components/sync/FirstSyncGate";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useOpenTab } from "@/hooks/useOpenTab";

import { SkyExplorer } from "./SkyExplorer";
import { SkyHeader } from "./SkyHeader";
import { useFilteredSky, type SkyFilter } from "./useFilteredSky";
import type { StarSelection } from "./useGuidedCamera";
import { useSkyBands } from "./useSkyBands";

export function ConstellationScreen() {
  // Not the window's size: on Android the screen ends above the tab bar.
  const [size, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      <SkyStatusBar />
      <SkyGround />
      {size && <FilteredSky size={size} />}
    </View>
  );
}

function FilteredSky({ size }: { size: ViewSize }) {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const [filter, setFilter] = useState<SkyFilter>("all");
  const [selection, setSelection] = useState<StarSelection>({ starId: focus });
  const bands = useSkyBands(size);
  const { aspectRatio } = bands;
  const { sky, wholeSky } = useFilteredSky(filter, aspectRatio);

  useFocusEffect(
    useCallback(() => {
      if (!focus) return;
      setFilter("all");
      setSelection({ starId: focus });
      // Consumes the parameter, so that a second link to the same star works too.
      router.setParams({ focus: undefined });
    }, [focus]),
  );

  function selectStar(starId: string | undefined): void {
    if (starId !== undefined && !findStar(sky, starId)) setFilter("all");
    setSelection({ starId });
  }

  return (
    <>
      <SkyHeader selectedFilter={filter} onSelectFilter={setFilter} />
      <FirstSyncGate hasOwnScroll>
        {sky.stars.length === 0 && <NoStarsYet />}
        {sky.stars.length > 0 && (
          <SkyExplorer
            // Each filter has its own layout, and so its own camera.
            key={filter}
            sky={sky}
            wholeSky={wholeSky}
            size={size}
            bands={bands}
            selection={selection}
            onSelectStar={selectStar}
            onListStars={(camera) =>
              router.push({ pathname: "/stars", params: { filter, aspectRatio, ...camera } })
            }
          />
        )}
      </FirstSyncGate>
    </>
  );
}

function NoStarsYet() {
  const openTab = useOpenTab();
  return (
    <View style={styles.empty}>
      <AppText variant="heading" color="skyText" align="center">
        No stars lit yet
      </AppText>
      <AppText variant="callout" color="skyMuted" align="center">
        Each lesson lights one. Your first takes a minute.
      </AppText>
      <Button label="Go to Study" onPress={() => openTab("(home)")} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: SKY_COLORS.skyEdge },
  empty: { ...COLUMN_STYLE, flex: 0.6, justifyContent: "center", gap: GAP },
});
