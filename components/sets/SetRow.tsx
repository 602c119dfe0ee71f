import { getSetProgress, listSetItems, type SetSource } from "@sumizora/core";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";

import { openSet } from "./open-set";
import { getSetName } from "./set-name";
import { formatLearnedShare } from "./SetProgressBar";
import { useQueuePosition, useSetScope } from "./useSetScope";

export function SetRow({ source, icon }: { source: SetSource; icon?: IconName }) {
  const scope = useSetScope();
  const progress = getSetProgress(listSetItems(source, scope), scope.itemStates);
  const { isQueued, precedingSet } = useQueuePosition(source);
  const queueLabel = precedingSet ? "Lined up" : "Learning next";
  return (
    <ListRow
      icon={icon}
      label={getSetName(source, scope)}
      detail={`${isQueued ? `${queueLabel} · ` : ""}${formatLearnedShare(progress)} learned`}
      onPress={() => openSet(source)}
    />
  );
}
