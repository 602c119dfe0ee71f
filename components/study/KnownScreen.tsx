import type { JlptLevel } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { GUTTER } from "@/constants/layout";
import { formatNumber } from "@/services/format";

import { KnownPreview } from "./KnownPreview";
import { LevelPicker } from "./LevelPicker";
import { useKnownPlan } from "./useKnownPlan";

export function KnownScreen() {
  const [levels, setLevels] = useState<readonly JlptLevel[]>([]);
  const [text, setText] = useState("");
  const { plan, markKnown } = useKnownPlan(levels, text);
  const kanjiCount = plan?.items.length ?? 0;

  return (
    <Screen
      title="Kanji you already know"
      exit="close"
      layout="form"
      footer={
        <Button
          label={
            kanjiCount > 0 ? `Mark ${formatNumber(kanjiCount)} kanji as known` : "Mark as known"
          }
          disabled={kanjiCount === 0}
          onPress={markKnown}
        />
      }
    >
      <AppText variant="callout" color="muted">
        Skip their lessons and go straight to something new. They still come up in reviews, so a
        rusty one won’t be lost.
      </AppText>
      <Section title="Whole levels">
        <LevelPicker levels={levels} onChange={setLevels} />
      </Section>
      <Section title="From any text">
        <ListCard>
          <TextField
            label="Text with kanji you know"
            placeholder="Paste a word list, a flashcard export or a page you can read"
            acceptsJapanese
            multiline
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            onChangeText={setText}
            style={styles.input}
          />
        </ListCard>
      </Section>
      {plan ? <KnownPreview plan={plan} hasText={text.trim() !== ""} /> : <CataloguePending />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 104, paddingVertical: GUTTER, textAlignVertical: "top" },
});
