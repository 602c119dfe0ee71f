import { usePathname } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

import { AppText } from "./AppText";
import { Button } from "./Button";
import type { Confirmation } from "./confirm-action";
import { Dialog } from "./Dialog";

const useConfirmation = create<Confirmation | null>(() => null);

/** `Alert.alert` does nothing on the web. */
export function confirmAction(confirmation: Confirmation): void {
  useConfirmation.setState(confirmation, true);
}

function closeDialog(): void {
  useConfirmation.setState(null, true);
}

export function ConfirmationHost() {
  const confirmation = useConfirmation();
  const pathname = usePathname();
  // A browser's Back or Forward can change the screen below an open dialog.
  useEffect(() => closeDialog, [pathname]);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = "Cancel", onConfirm } = confirmation;
  function handleConfirm(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={closeDialog}>
      <AppText color="muted">{message}</AppText>
      <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={closeDialog} />
    </Dialog>
  );
}
