import { useTransition } from "react";

import { Button } from "@/components/ui/Button";
import { showToast } from "@/services/toast";

import { useBilling } from "./useBilling";

export function RefreshAccessButton() {
  const { refreshAccess } = useBilling();
  const [isPending, startTransition] = useTransition();

  async function checkSubscription(): Promise<void> {
    if ((await refreshAccess()) === "subscribed") return;
    showToast({ message: "We couldn’t confirm your subscription yet." });
  }

  return (
    <Button
      label="Check again"
      isLoading={isPending}
      onPress={() => startTransition(checkSubscription)}
    />
  );
}
