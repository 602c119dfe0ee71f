import { useTransition } from "react";

import { Button } from "@/components/ui/Button";
import { showToast } from "@/services/toast";

import { UNCHECKED_MESSAGE, useBilling } from "./useBilling";

export function RefreshAccessButton() {
  const { checkAccess } = useBilling();
  const [isPending, startTransition] = useTransition();

  async function checkSubscription(): Promise<void> {
    const access = await checkAccess();
    if (access === "subscribed") return;
    showToast({ message: access ? "We haven’t found a subscription yet." : UNCHECKED_MESSAGE });
  }

  return (
    <Button
      label="Check again"
      isLoading={isPending}
      onPress={() => startTransition(checkSubscription)}
    />
  );
}
