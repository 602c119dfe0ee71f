import { MAX_OWN_STORY_LENGTH, type Kanji } from "@sumizora/core";
import { usePreventRemove } from "expo-router/react-navigation";
import { StyleSheet, View } from "react-native";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { PartChips } from "@/components/kanji/PartChips";
import { StoryText } from "@/components/kanji/StoryText";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirmAction } from "@/components/ui/confirm-action";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { GAP, GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useCloseScreen } from "@/hooks/useCloseScreen";

import { DraftNotice } from "./DraftNotice";
import { useStoryDraft } from "./useStoryDraft";

export function StoryEditor({ kanji }: { kanji: Kanji }) {
  const draft = useStoryDraft(kanji.id);
  const { isClosing, closeScreen } = useCloseScreen();
  // As the contract counts: 𠮟 is one character, though two UTF-16 units.
  const length = [...draft.text.trim()].length;

  function confirmDiscard(): void {
    confirmAction({
      title: "Discard your changes?",
      message: "What you typed hasn’t been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep writing",
      onConfirm() {
        draft.discardDraft();
        closeScreen();
      },
    });
  }

  function confirmRestore(): void {
    confirmAction({
      title: "Delete your story?",
      message: "Ours takes its place on all your devices.",
      confirmLabel: "Delete my story",
      onConfirm: () => draft.restoreBundledStory() && closeScreen(),
    });
  }

  usePreventRemove(draft.hasChanges && !isClosing, confirmDiscard);

  const saveButton = (
    <Button
      label="Save"
      onPress={() => draft.saveDraft() && closeScreen()}
      style={styles.saveButton}
    />
  );
  return (
    <Screen title="Your story" exit="close" layout="form" trailing={saveButton}>
      <Card style={styles.prompt}>
        <KanjiFigure kanji={kanji} size={72} />
        <View style={styles.names}>
          <AppText variant="heading">{kanji.keyword}</AppText>
          <PartChips item={kanji} />
        </View>
      </Card>
      {draft.isRestored && <DraftNotice savedStory={draft.savedStory} />}
      <Card style={styles.field}>
        <TextField
          // The field is uncontrolled, so it must remount to show a story that has just synced.
          key={draft.savedText}
          label="Your story"
          placeholder={`Picture one scene that ends in “${kanji.keyword}”.`}
          acceptsJapanese
          autoFocus
          multiline
          defaultValue={draft.text}
          error={draft.error}
          onChangeText={draft.updateDraft}
          style={styles.input}
        />
        <AppText
          variant="caption"
          color={length > MAX_OWN_STORY_LENGTH ? "danger" : "muted"}
          align="right"
          style={styles.counter}
        >
          {length} / {MAX_OWN_STORY_LENGTH}
        </AppText>
      </Card>
      <Section title="Our story">
        <Card style={styles.story}>
          <StoryText kanji={kanji} />
        </Card>
        {draft.savedStory !== null && (
          <Button label="Use our story again" variant="danger" onPress={confirmRestore} />
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 20 },
  prompt: { flexDirection: "row", alignItems: "center", gap: GAP },
  names: { flex: 1, gap: 6 },
  story: { gap: GAP },
  field: { padding: 0 },
  input: { minHeight: 140, paddingTop: GUTTER, textAlignVertical: "top" },
  counter: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
