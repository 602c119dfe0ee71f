import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { MessageScreen } from "@/components/ui/MessageScreen";
import { useAccount } from "@/hooks/useAccount";

export function NotFoundScreen() {
  const account = useAccount();
  return (
    <MessageScreen>
      <EmptyState
        icon="telescope-outline"
        title="Nothing in this part of the sky"
        message="The link may be mistyped or out of date."
      >
        <Button
          label="Go to the start"
          onPress={() => router.dismissTo(account ? "/" : "/welcome")}
        />
      </EmptyState>
    </MessageScreen>
  );
}
