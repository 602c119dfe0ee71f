import { getKanjiStatus, getSetProgress, type KanjiSummary, type SetSource } from "@sumizora/core";
import { router } from "expo-router";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { TextButton } from "@/components/ui/TextButton";
import { useUnconfirmedReason } from "@/components/upgrade/AccessNotice";
import { useAccess } from "@/hooks/useAccess";
import { useProgress } from "@/hooks/useProgress";
import { useUserServices } from "@/hooks/useUserServices";
import { formatNumber } from "@/services/format";

import { getSetName } from "./set-name";
import { useQueuePosition, useSetScope } from "./useSetScope";

interface SetNoticesProps {
  source: SetSource;
  items: readonly KanjiSummary[];
}

export function SetNotices({ source, items }: SetNoticesProps) {
  const { isQueued } = useQueuePosition(source);
  const lockedItems = items.filter(useAccess().isLocked);
  if (!isQueued && lockedItems.length === 0) return null;
  return (
    <ListCard>
      {isQueued && <QueueNotice source={source} items={items} />}
      {lockedItems.length > 0 && <LockNotice lockedItems={lockedItems} />}
    </ListCard>
  );
}

function QueueNotice({ source, items }: SetNoticesProps) {
  const { queueSet } = useUserServices().study.lessonChoices;
  const scope = useSetScope();
  const { precedingSet } = useQueuePosition(source);
  const lessonCount = items.filter((item) => getKanjiStatus(item, scope) === "unseen").length;
  if (precedingSet) {
    return (
      <ListRow
        icon="time-outline"
        label={`${formatNumber(lessonCount)} kanji lined up`}
        detail={`They come after ${getSetName(precedingSet, scope)}.`}
        action={<TextButton label="Put first" onPress={() => queueSet(source)} />}
      />
    );
  }
  return (
    <ListRow
      icon="checkmark-circle"
      iconColor="success"
      label={`${formatNumber(lessonCount)} kanji next on your path`}
      detail="Your lessons start here, parts first. Reviews carry on as usual."
    />
  );
}

function LockNotice({ lockedItems }: { lockedItems: readonly KanjiSummary[] }) {
  const isUnconfirmed = useUnconfirmedReason() !== undefined;
  const { kanjiCount, learnedCount } = getSetProgress(lockedItems, useProgress().itemStates);
  const reason = isUnconfirmed
    ? "Skipped until we can confirm a subscription."
    : "Skipped until you subscribe.";
  return (
    <ListRow
      icon="lock-closed"
      iconColor="muted"
      label={`${formatNumber(kanjiCount)} kanji locked`}
      detail={
        learnedCount > 0
          ? `${reason} Your total includes ${formatNumber(learnedCount)} of them.`
          : reason
      }
      action={
        !isUnconfirmed && <TextButton label="Upgrade" onPress={() => router.push("/upgrade")} />
      }
    />
  );
}
