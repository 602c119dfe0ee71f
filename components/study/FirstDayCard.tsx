import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { Segments } from "@/components/ui/Segments";
import { GAP, GUTTER } from "@/constants/layout";
import { useSettings } from "@/hooks/useSettings";
import { useStoredValue } from "@/hooks/useStoredValue";

import { KnownKanjiRow } from "./KnownKanjiRow";

const QUESTION = "Can you read kana?";
const ANSWERS = [
  { value: true, label: "Yes" },
  { value: false, label: "Not yet" },
];
const FLAG_SCHEMA = z.boolean();

/** The two questions for an account with no reviews. */
export function FirstDayCard() {
  const { settings, updateSettings } = useSettings();
  const { romajiEnabled } = settings;
  const [isAnswered, setIsAnswered] = useStoredValue("kana-question-answered", FLAG_SCHEMA);

  function saveAnswer(canReadKana: boolean | undefined): void {
    setIsAnswered(true);
    updateSettings({ romajiEnabled: !canReadKana });
  }

  return (
    <ListCard>
      <View style={styles.row}>
        <View style={styles.question}>
          <AppText>{QUESTION}</AppText>
          <AppText variant="caption" color="muted" aria-live="polite">
            {romajiEnabled ? "Romaji is on: みず mizu" : "Such as みず and スイ"}
          </AppText>
        </View>
        <View style={styles.answers}>
          <Segments
            label={QUESTION}
            options={ANSWERS}
            value={isAnswered || romajiEnabled ? !romajiEnabled : undefined}
            trackColor="fill"
            onChange={saveAnswer}
          />
        </View>
      </View>
      <KnownKanjiRow />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
  },
  question: { flexGrow: 1, flexShrink: 1 },
  answers: { flexGrow: 1, minWidth: 140 },
});
