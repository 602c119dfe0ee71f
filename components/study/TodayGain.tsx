import { listGainedWords, listIdsTaughtOn } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useWordScope } from "@/hooks/useStudyScope";
import { useToday } from "@/hooks/useToday";
import { formatCount } from "@/services/format";

const NAMED_WORD_COUNT = 3;

/** Says what today's lessons have added. */
export function TodayGain() {
  const scope = useWordScope();
  const newIds = listIdsTaughtOn(useToday(), scope);
  const words = listGainedWords(newIds, scope).slice(0, NAMED_WORD_COUNT);

  if (newIds.length === 0) return <Phrase text="You looked after your stars." />;
  if (words.length === 0)
    return <Phrase text={`You lit ${formatCount(newIds.length, "new star")}.`} />;
  // Each word is a text of its own, because a line of Japanese may break anywhere.
  return (
    <View style={styles.line}>
      <Phrase text="You can now read " />
      {words.map(({ id, text }, index) => (
        <Phrase key={id} text={index < words.length - 1 ? `${text}、` : text} />
      ))}
    </View>
  );
}

function Phrase({ text }: { text: string }) {
  return (
    <AppText variant="callout" color="skyMuted">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
});
