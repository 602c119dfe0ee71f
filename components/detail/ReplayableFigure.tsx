import type { Kanji } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AnimatedFigure } from "@/components/kanji/AnimatedFigure";
import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";

/** Appears complete, because a learner who looks a kanji up wants to read it at once. */
export function ReplayableFigure({ kanji, size }: { kanji: Kanji; size: number }) {
  const { colors } = useTheme();
  const [playCount, setPlayCount] = useState(0);
  return (
    <Touchable
      aria-label={`Play the stroke order of ${kanji.id}`}
      onPress={() => setPlayCount(playCount + 1)}
      style={styles.figure}
    >
      {playCount === 0 ? (
        <KanjiFigure kanji={kanji} size={size} />
      ) : (
        <AnimatedFigure key={playCount} kanji={kanji} size={size} pace="slow" />
      )}
      <View style={[styles.playBadge, { backgroundColor: colors.button }]}>
        <Icon name="play" size={12} color="onButton" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { borderRadius: 16, paddingBottom: 8 },
  playBadge: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: 24,
    height: 24,
    borderRadius: 12,
    paddingLeft: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
