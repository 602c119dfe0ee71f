import { useEffect } from "react";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/IconButton";
import { detectJapaneseVoice, speakJapanese, voiceStore } from "@/services/speech";

/** Reads `text` aloud. Renders nothing on a device without a Japanese voice. */
export function SpeakButton({ text }: { text: string }) {
  const hasJapaneseVoice = useStore(voiceStore, (state) => state.hasJapaneseVoice);
  useEffect(() => detectJapaneseVoice(), []);

  if (!hasJapaneseVoice) return null;
  return (
    <IconButton
      icon="volume-medium-outline"
      label={`Listen to ${text}`}
      color="accent"
      background="transparent"
      onPress={() => void speakJapanese(text)}
    />
  );
}
