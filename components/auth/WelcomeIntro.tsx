import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { COLUMN_STYLE } from "@/constants/layout";
import { DARK_THEME } from "@/constants/palette";
import { useCatalogue } from "@/hooks/useCatalogue";

import { KanjiEquation } from "./KanjiEquation";

/** In a shorter window, the full introduction would push the form's button out of view. */
const MIN_FULL_HEIGHT = 720;
const [PERSON_COLOR, TREE_COLOR] = DARK_THEME.partColors;

/** The app's name and its idea, on the sky. */
export function WelcomeIntro() {
  const catalogue = useCatalogue();
  const kanji = catalogue?.itemsById.get("休");
  const isCompact = useWindowDimensions().height < MIN_FULL_HEIGHT;
  const size = isCompact ? 76 : 104;

  return (
    <View style={styles.intro}>
      <AppText variant="largeTitle" color="skyText" align="center" role="heading">
        Sumizora
      </AppText>
      <View
        accessible
        role="img"
        aria-label="The parts for person and tree form the kanji for rest"
        style={[styles.figure, { height: size, marginVertical: isCompact ? 0 : 20 }]}
      >
        {catalogue && kanji && <KanjiEquation kanji={kanji} catalogue={catalogue} size={size} />}
      </View>
      <AppText variant="figure" color="skyText" align="center">
        A <Text style={styles.person}>person</Text> by a <Text style={styles.tree}>tree</Text>: rest
      </AppText>
      <AppText variant="callout" color="skyMuted" align="center" style={styles.explanation}>
        Every kanji is built from parts that you have already met.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { ...COLUMN_STYLE, alignItems: "center", gap: 6 },
  figure: { alignSelf: "stretch", alignItems: "center" },
  person: { color: PERSON_COLOR },
  tree: { color: TREE_COLOR },
  explanation: { maxWidth: 300 },
});
