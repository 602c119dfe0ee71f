import { useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { confirmAction } from "@/components/ui/confirm-action";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { MessageScreen } from "@/components/ui/MessageScreen";
import { TextButton } from "@/components/ui/TextButton";
import { useServices } from "@/hooks/useServices";
import { describeError } from "@/services/api/describe-error";
import { formatNumber } from "@/services/format";
import { formatDate } from "@/services/format-date";
import { showToast } from "@/services/toast";

type CopyAction = "adopt" | "erase";

/** Offers the progress that an earlier account with the same address left on this device. */
export function EarlierCopyScreen() {
  const { auth } = useServices();
  const copy = useStore(auth.store, (state) => state.earlierCopy);
  const [pendingAction, setPendingAction] = useState<CopyAction>();
  const isPending = pendingAction !== undefined;

  function resolveCopy(action: CopyAction): void {
    setPendingAction(action);
    auth.resolveEarlierCopy(action).catch((error: unknown) => {
      setPendingAction(undefined);
      showToast({ message: describeError(error) });
    });
  }

  function confirmErase(): void {
    confirmAction({
      title: "Erase your earlier progress?",
      message: "This may be its only copy. Erasing it can’t be undone.",
      confirmLabel: "Erase",
      onConfirm: () => resolveCopy("erase"),
    });
  }

  if (!copy) return null;
  return (
    <MessageScreen>
      <EmptyState
        icon="sparkles"
        iconColor="gold"
        title="Bring in your earlier progress?"
        message="This device has progress from an earlier account with your address. Nothing is uploaded unless you say so."
      />
      <ListCard>
        <ListRow label="Reviews" value={formatNumber(copy.reviewCount)} />
        {copy.storyCount > 0 && (
          <ListRow label="Your stories" value={formatNumber(copy.storyCount)} />
        )}
        {copy.listCount > 0 && <ListRow label="Your lists" value={formatNumber(copy.listCount)} />}
        {copy.lastStudyDate !== undefined && (
          <ListRow label="Last studied" value={formatDate(copy.lastStudyDate)} />
        )}
      </ListCard>
      <Button
        label="Bring it in"
        disabled={isPending}
        isLoading={pendingAction === "adopt"}
        onPress={() => resolveCopy("adopt")}
      />
      <Button
        label="Erase it"
        variant="danger"
        disabled={isPending}
        isLoading={pendingAction === "erase"}
        onPress={confirmErase}
      />
      <TextButton label="Sign out and decide later" disabled={isPending} onPress={auth.signOut} />
    </MessageScreen>
  );
}
