import { isMarked } from "@sumizora/core";
import { router } from "expo-router";

import { useMarks } from "@/components/known/useMarks";
import { useLists } from "@/components/lists/useLists";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { TextButton } from "@/components/ui/TextButton";
import { useProgress } from "@/hooks/useProgress";
import { truncateText } from "@/services/truncate-text";

const MAX_NAMES_LENGTH = 80;

/** On a kanji's page: the lists that hold it, and its mark. */
export function KanjiSetsCard({ kanjiId }: { kanjiId: string }) {
  const state = useProgress().itemStates.get(kanjiId);
  const { confirmUnmark } = useMarks();
  const { lists } = useLists();
  const listNames = lists.filter(({ kanji }) => kanji.includes(kanjiId)).map(({ name }) => name);

  return (
    <ListCard>
      {isMarked(state) && (
        <ListRow
          icon="checkmark-done"
          label="Marked as known"
          action={<TextButton label="Unmark" onPress={() => confirmUnmark([kanjiId])} />}
        />
      )}
      <ListRow
        icon="list"
        label="Add to a list"
        detail={
          listNames.length > 0 && `In ${truncateText(listNames.join(", "), MAX_NAMES_LENGTH)}`
        }
        onPress={() => router.push({ pathname: "/add-to-list/[id]", params: { id: kanjiId } })}
      />
    </ListCard>
  );
}
