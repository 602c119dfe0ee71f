import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function playTapHaptic(): void {
  // A browser has only a coarse vibration, which is too strong for every tap.
  if (Platform.OS !== "web") void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playMissHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}
