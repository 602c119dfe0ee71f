import { getSetProgress, listSetItems, type SetSource } from "@sumizora/core";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";

import { openSet } from "./open-set";
import { getSetName } from "./set-name";
import { formatLearnedShare } from "./SetProgressBar";
import { useIsQueued, useSetScope } from "./useSetScope";

export function SetRow({ source, icon }: { source: SetSource; icon?: IconName }) {
  const scope = useSetScope();
  const progress = getSetProgress(listSetItems(source, scope), scope.itemStates);
  const isNext = useIsQueued(source) && progress.learnedCount < progress.kanjiCount;
  return (
    <ListRow
      icon={icon}
      label={getSetName(source, scope)}
      detail={`${isNext ? "Learning next · " : ""}${formatLearnedShare(progress)} learned`}
      onPress={() => openSet(source)}
    />
  );
}
