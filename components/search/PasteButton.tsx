import { ClipboardPasteButton, getStringAsync, isPasteButtonAvailable } from "expo-clipboard";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { showToast } from "@/services/toast";

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const { colors } = useTheme();

  function pasteText(): void {
    getStringAsync().then(
      (text) => (text ? onPaste(text) : showToast({ message: "Copy some text first." })),
      () => showToast({ message: "We can’t read your clipboard. Paste into the box instead." }),
    );
  }

  // iOS asks for permission on every paste, unless its own button is used.
  if (isPasteButtonAvailable) {
    return (
      <ClipboardPasteButton
        acceptedContentTypes={["plain-text"]}
        displayMode="iconOnly"
        backgroundColor={colors.card}
        foregroundColor={colors.accent}
        onPress={(data) => data.type === "text" && onPaste(data.text)}
        style={styles.systemButton}
      />
    );
  }
  return (
    <IconButton
      icon="clipboard-outline"
      label="Paste"
      color="accent"
      background="transparent"
      onPress={pasteText}
    />
  );
}

const styles = StyleSheet.create({
  systemButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
