import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useStore } from "zustand";

import { dismissToast, toastStore } from "@/services/toast";

import { Toast } from "./Toast";

/** Shows and announces the current toast. */
export function ToastHost() {
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const content = <Toast {...toast} onDismiss={dismissToast} />;
  if (Platform.OS !== "ios") return content;
  // iOS presents modals and sheets above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}
