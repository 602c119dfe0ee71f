import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads `message` out when it appears. VoiceOver does not do so for the "alert" role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
