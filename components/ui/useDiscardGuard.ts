import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { navigateBack } from "@/services/navigation";

import { confirmAction } from "./confirm-action";

/**
 * Asks before a screen with unsaved changes is closed. The returned function closes it without
 * asking, and then calls `onClosed`.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const [closeRequest, setCloseRequest] = useState<{ onClosed?: () => void }>();

  usePreventRemove(hasChanges && !closeRequest, () =>
    confirmAction({
      title: "Discard your changes?",
      message: "They haven’t been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      onConfirm: () => setCloseRequest({}),
    }),
  );
  // In an effect, so that the guard is released first.
  useEffect(() => {
    if (!closeRequest) return;
    navigateBack();
    closeRequest.onClosed?.();
  }, [closeRequest]);

  return (onClosed?: () => void) => setCloseRequest({ onClosed });
}
