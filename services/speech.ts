import * as Speech from "expo-speech";
import { createStore } from "zustand/vanilla";

export const voiceStore = createStore(() => ({ hasJapaneseVoice: false }));

export function detectJapaneseVoice(): void {
  if (voiceStore.getState().hasJapaneseVoice) return;
  Speech.getAvailableVoicesAsync().then(
    (voices) => {
      const hasJapaneseVoice = voices.some(({ language }) => /^ja([-_]|$)/.test(language));
      voiceStore.setState({ hasJapaneseVoice });
    },
    // Android rejects when no speech engine is installed.
    () => voiceStore.setState({ hasJapaneseVoice: false }),
  );
}

export async function speakJapanese(text: string): Promise<void> {
  await Speech.stop();
  // In the app's own audio session, an iPhone's silent switch would mute the voice.
  Speech.speak(text, { language: "ja-JP", rate: 0.85, useApplicationAudioSession: false });
}
