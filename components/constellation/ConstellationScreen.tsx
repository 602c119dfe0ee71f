import { JLPT_LEVELS } from "@sumizora/core";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SkyFade, SkyGround } from "@/components/sky/SkyGradients";
import { SkyStatusBar } from "@/components/sky/SkyStatusBar";
import { useSky, type SkyFilter } from "@/components/sky/useSky";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { COLUMN_STYLE, GAP, GUTTER } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { SkyExplorer, type SkyTarget } from "./SkyExplorer";

const FILTERS: { filter: SkyFilter; label: string }[] = [
  { filter: "all", label: "All" },
  { filter: "learned", label: "Learned" },
  ...JLPT_LEVELS.map((level) => ({ filter: level, label: `N${level}` })),
];

export function ConstellationScreen() {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const [target, setTarget] = useState<SkyTarget>({ filter: "all", starId: focus });
  const sky = useSky(target.filter);
  const { top } = useScreenInsets();

  useFocusEffect(
    useCallback(() => {
      if (!focus) return;
      setTarget({ filter: "all", starId: focus });
      // Consumes the parameter, so that a second link to the same star works too.
      router.setParams({ focus: undefined });
    }, [focus]),
  );

  return (
    <View style={styles.screen}>
      <SkyStatusBar />
      <SkyGround />
      <View style={[styles.header, { paddingTop: top + 3 }]}>
        <View style={[StyleSheet.absoluteFill, styles.fade]}>
          <SkyFade clearAt={1} darkAt={0.4} />
        </View>
        <View style={styles.column}>
          <AppText variant="largeTitle" color="skyText" role="heading" maxFontSizeMultiplier={1.3}>
            Constellation
          </AppText>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Stars to show"
            showsHorizontalScrollIndicator={false}
            style={styles.filterScroller}
            contentContainerStyle={styles.filters}
          >
            {FILTERS.map(({ filter, label }) => (
              <Pill
                key={label}
                label={label}
                surface="sky"
                isSelected={filter === target.filter}
                onPress={() => setTarget({ filter })}
              />
            ))}
          </ScrollView>
        </View>
      </View>
      {sky.stars.length === 0 && <NoStarsYet />}
      {sky.stars.length > 0 && (
        <SkyExplorer sky={sky} target={target} onReturnHome={() => setTarget({ filter: "all" })} />
      )}
    </View>
  );
}

function NoStarsYet() {
  const openTab = useOpenTab();
  return (
    <View style={[styles.column, styles.empty]}>
      <AppText variant="heading" color="skyText" align="center">
        No stars lit yet
      </AppText>
      <AppText variant="callout" color="skyMuted" align="center">
        Each lesson lights one. Your first takes a minute.
      </AppText>
      <Button label="Go to Study" onPress={() => openTab("(study)")} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: SKY_COLORS.skyEdge },
  header: { zIndex: 1, paddingBottom: 40, pointerEvents: "box-none" },
  fade: { pointerEvents: "none" },
  column: COLUMN_STYLE,
  filterScroller: { marginHorizontal: -GUTTER, marginTop: 4 },
  filters: { gap: 5, paddingHorizontal: GUTTER },
  empty: { flex: 0.6, justifyContent: "center", gap: GAP },
});
