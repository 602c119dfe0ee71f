import { Alert } from "react-native";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function confirmAction(confirmation: Confirmation): void {
  const { title, message, confirmLabel, cancelLabel = "Cancel", onConfirm } = confirmation;
  Alert.alert(
    title,
    message,
    [
      { text: cancelLabel, style: "cancel" },
      { text: confirmLabel, style: "destructive", onPress: () => onConfirm() },
    ],
    { cancelable: true },
  );
}

/** A phone draws the alert itself. */
export function ConfirmationHost() {
  return null;
}
