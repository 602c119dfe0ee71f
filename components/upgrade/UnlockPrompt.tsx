import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAccess } from "@/hooks/useAccess";

import { RefreshAccessButton } from "./RefreshAccessButton";

/** Replaces locked content. A subscriber whose cache is stale is asked to connect, not to pay. */
export function UnlockPrompt({ title, message }: { title: string; message: string }) {
  const { access } = useAccess();
  if (access === "stale") return <ConnectPrompt />;
  return (
    <EmptyState icon="lock-closed" title={title} message={message}>
      <Button label="Upgrade" icon="sparkles" onPress={() => router.push("/upgrade")} />
    </EmptyState>
  );
}

export function ConnectPrompt() {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Connect to confirm your subscription"
      message="We check it once a week. A moment online opens everything again."
    >
      <RefreshAccessButton />
    </EmptyState>
  );
}
