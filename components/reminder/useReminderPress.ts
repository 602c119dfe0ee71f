import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useOpenTab } from "@/hooks/useOpenTab";
import { useUserServices } from "@/hooks/useUserServices";

/** Opens Study when a reminder is pressed. A session or a form that covers the tab stays open. */
export function useReminderPress(): void {
  const { reminder } = useUserServices();
  const openTab = useOpenTab();
  useFocusEffect(
    useCallback(() => reminder?.subscribeToPresses(() => openTab("(home)")), [openTab, reminder]),
  );
}
