import type { PropsWithChildren } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { MessageScreen } from "@/components/ui/MessageScreen";
import { AppThemeProvider } from "@/providers/AppThemeProvider";
import { activeTabStore } from "@/services/platform/active-tab.web";

/** Replaces the app once a newer browser tab has taken over. A reload makes this one the newest. */
export function ActiveTabGate({ children }: PropsWithChildren) {
  const isActive = useStore(activeTabStore, (state) => state.isActive);
  if (isActive) return children;
  return (
    <SafeAreaProvider>
      <AppThemeProvider>
        <MessageScreen>
          <EmptyState
            icon="browsers-outline"
            title="Sumizora is open in another tab"
            message="It runs in one tab at a time. Your progress and your drafts are saved."
          >
            <Button label="Use here" onPress={() => window.location.reload()} />
          </EmptyState>
        </MessageScreen>
      </AppThemeProvider>
    </SafeAreaProvider>
  );
}
