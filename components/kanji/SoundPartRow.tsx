import {
  formatRomaji,
  isLearned,
  selectSoundExamples,
  type Kanji,
  type SoundFamily,
} from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { GAP, GUTTER } from "@/constants/layout";
import { useProgress } from "@/hooks/useProgress";
import { useSettings } from "@/hooks/useSettings";
import { useTheme } from "@/hooks/useTheme";

import { Glyph } from "./Glyph";
import { getPartColor } from "./part-colors";
import { ROW_LABEL_WIDTH } from "./SpokenRow";

/** Says which of the kanji's parts gives its sound, and names other kanji that it gives it to. */
export function SoundPartRow({ kanji, family }: { kanji: Kanji; family: SoundFamily }) {
  const { part, reading } = family;
  const color = getPartColor(useTheme(), kanji, part.id);
  const { romajiEnabled } = useSettings().settings;
  const { itemStates } = useProgress();
  const exampleIds = selectSoundExamples(family, kanji.id, (id) => isLearned(itemStates.get(id)));
  const isReadDifferentlyAlone =
    !part.isRadical && !part.mainReadings.some(({ text }) => text === reading);
  const sound = romajiEnabled ? `${reading} (${formatRomaji(reading)})` : reading;

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="musical-note" color="muted" />
      </View>
      <AppText variant="callout" style={styles.sentence}>
        {isReadDifferentlyAlone && "As a part, "}
        {part.hasFontGlyph ? (
          <AppText variant="callout" style={{ color }}>
            {part.id}
          </AppText>
        ) : (
          <View style={styles.drawnPart}>
            <Glyph item={part} size={18} color={color} />
          </View>
        )}
        {` gives the sound ${sound}`}
        {exampleIds.length > 0 && `, as in ${exampleIds.join(" ")}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
  },
  icon: { width: ROW_LABEL_WIDTH },
  // An inline view stands on the baseline, which a typeset kanji extends below.
  drawnPart: { transform: [{ translateY: 6 }] },
  sentence: { flex: 1 },
});
