import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { useServices } from "@/hooks/useServices";
import { useSyncState } from "@/hooks/useSyncState";
import { formatCount } from "@/services/format";

export function SignOutRow() {
  const { signOut } = useServices().auth;
  const { unsentCount } = useSyncState();
  // Fixed when the sheet opens, so that a sync in the background does not reword it.
  const [warnedCount, setWarnedCount] = useState(0);

  return (
    <>
      <ListRow
        label="Sign out"
        color="accent"
        onPress={unsentCount > 0 ? () => setWarnedCount(unsentCount) : signOut}
      />
      {warnedCount > 0 && (
        <ConfirmSheet
          title="Sign out before syncing?"
          message={`This device holds ${formatCount(warnedCount, "unsent review")}. Nothing is lost, but your other devices won’t catch up until you sign in here again.`}
          confirmLabel="Sign out anyway"
          onConfirm={signOut}
          onCancel={() => setWarnedCount(0)}
        />
      )}
    </>
  );
}
