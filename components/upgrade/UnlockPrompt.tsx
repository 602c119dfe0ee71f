import { router } from "expo-router";
import type { ComponentProps } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

import { AccessNotice, useUnconfirmedReason } from "./AccessNotice";
import { RefreshAccessButton } from "./RefreshAccessButton";

interface UnlockPromptProps extends Partial<ComponentProps<typeof EmptyState>> {
  title: string;
  message: string;
}

/** Replaces locked content. */
export function UnlockPrompt(props: UnlockPromptProps) {
  const unconfirmedReason = useUnconfirmedReason();
  if (unconfirmedReason) {
    return (
      <AccessNotice reason={unconfirmedReason}>
        <RefreshAccessButton />
      </AccessNotice>
    );
  }
  return (
    <EmptyState icon="lock-closed" {...props}>
      <Button label="Upgrade" icon="sparkles" onPress={() => router.push("/upgrade")} />
    </EmptyState>
  );
}
