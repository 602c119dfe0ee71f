import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { dismissToast, toastStore } from "@/services/toast";

import { Toast } from "./Toast";

/** Shows and announces the current toast. */
export function ToastHost() {
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return toast && <Toast message={toast.message} onDismiss={dismissToast} />;
}
