import { usePreventRemove } from "expo-router/react-navigation";

import { useCloseScreen } from "@/hooks/useCloseScreen";

import { confirmAction } from "./confirm-action";

/**
 * Asks before a screen with unsaved changes is closed. The returned function closes it without
 * asking, and then calls `onClosed`.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const { isClosing, closeScreen } = useCloseScreen();

  usePreventRemove(hasChanges && !isClosing, () =>
    confirmAction({
      title: "Discard your changes?",
      message: "They haven’t been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      onConfirm: () => closeScreen(),
    }),
  );

  return closeScreen;
}
