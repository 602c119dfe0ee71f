import { Alert, Platform } from "react-native";
import { create } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { AppThemeProvider } from "@/providers/AppThemeProvider";

interface Prompt {
  title: string;
  buttons: { label: string; onPress: () => void }[];
  onClose: () => void;
}

const MESSAGE = "No money moves. Pick the outcome to test.";

const usePrompt = create<Prompt | null>(() => null);

/** Resolves with the chosen value, or undefined when the tester closes the dialog. */
export function promptTester<Value>(title: string, choices: { label: string; value: Value }[]) {
  return new Promise<Value | undefined>((resolve) => {
    // iOS cannot present the dialog from the root view while the Paywall's modal is open.
    if (Platform.OS === "ios") {
      Alert.alert(
        title,
        MESSAGE,
        choices.map(({ label, value }) => ({ text: label, onPress: () => resolve(value) })),
      );
      return;
    }

    function closeWith(value?: Value): void {
      usePrompt.setState(null, true);
      resolve(value);
    }
    const buttons = choices.map(({ label, value }) => ({ label, onPress: () => closeWith(value) }));
    usePrompt.setState({ title, buttons, onClose: () => closeWith() }, true);
  });
}

/** Stands in for a vendor's hosted pages. */
export function TesterPrompt() {
  const prompt = usePrompt();
  if (!prompt) return null;
  return (
    <AppThemeProvider>
      <Dialog title={prompt.title} onClose={prompt.onClose}>
        <AppText color="muted">{MESSAGE}</AppText>
        {prompt.buttons.map((button) => (
          <Button key={button.label} variant="secondary" {...button} />
        ))}
      </Dialog>
    </AppThemeProvider>
  );
}
