import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { MessageScreen } from "@/components/ui/MessageScreen";
import { useAccount } from "@/hooks/useAccount";
import { useServices } from "@/hooks/useServices";
import { AppThemeProvider } from "@/providers/AppThemeProvider";

/** Replaces a screen that threw. It has its own theme, since the root layout can also throw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  const account = useAccount();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  function navigateToStart() {
    if (router.canDismiss()) router.dismissAll();
    router.replace(account ? "/" : "/welcome");
    void retry();
  }

  return (
    <AppThemeProvider>
      <MessageScreen>
        <EmptyState
          icon="cloudy-night-outline"
          title="Something went wrong"
          message="Your progress is safe. Try this screen again, or go back to the start."
        >
          <Button label="Try again" onPress={retry} />
          <Button label="Go to the start" variant="secondary" onPress={navigateToStart} />
        </EmptyState>
      </MessageScreen>
    </AppThemeProvider>
  );
}
