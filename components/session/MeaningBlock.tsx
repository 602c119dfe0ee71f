import type { Kanji } from "@sumizora/core";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { PartChips } from "@/components/kanji/PartChips";
import { AppText } from "@/components/ui/AppText";
import { GAP } from "@/constants/layout";

interface MeaningBlockProps extends PropsWithChildren {
  kanji: Kanji;
  onPressPart: (id: string) => void;
}

/** An item's names and parts, with its children between them. */
export function MeaningBlock({ kanji, onPressPart, children }: MeaningBlockProps) {
  const otherMeanings = kanji.meanings.slice(1);
  return (
    <View style={styles.block}>
      <View>
        <AppText variant="title" align="center" role="heading" aria-level={2}>
          {kanji.keyword}
        </AppText>
        {otherMeanings.length > 0 && (
          <AppText variant="callout" color="muted" align="center">
            {otherMeanings.join(", ")}
          </AppText>
        )}
        {kanji.partName !== undefined && (
          <AppText variant="callout" color="muted" align="center">
            As a part: <AppText variant="calloutStrong">{kanji.partName}</AppText>
          </AppText>
        )}
      </View>
      {children}
      <PartChips item={kanji} isEquation onPressPart={onPressPart} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignSelf: "stretch", gap: GAP },
});
