import { router } from "expo-router";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { TextButton } from "@/components/ui/TextButton";
import { useAccess } from "@/hooks/useAccess";
import { formatNumber } from "@/services/format";

interface SetNoticesProps {
  /** The unlearned, unlocked kanji of a set that the learner has chosen to learn next. */
  queuedCount: number;
  lockedCount: number;
}

export function SetNotices({ queuedCount, lockedCount }: SetNoticesProps) {
  const isStale = useAccess().access === "stale";
  if (queuedCount + lockedCount === 0) return null;
  return (
    <ListCard>
      {queuedCount > 0 && (
        <ListRow
          icon="checkmark-circle"
          iconColor="success"
          label={`${formatNumber(queuedCount)} kanji next on your path`}
          detail="Your lessons start here, parts first. Reviews carry on as usual."
        />
      )}
      {lockedCount > 0 && (
        <ListRow
          icon="lock-closed"
          iconColor="muted"
          label={`${formatNumber(lockedCount)} kanji locked`}
          detail={
            isStale ? "Connect to confirm your subscription." : "Skipped until you subscribe."
          }
          action={
            !isStale && <TextButton label="Upgrade" onPress={() => router.push("/upgrade")} />
          }
        />
      )}
    </ListCard>
  );
}
