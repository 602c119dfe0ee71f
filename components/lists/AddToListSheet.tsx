import { getCatalogueIndex } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { CheckRow } from "@/components/ui/CheckRow";
import { ListCard } from "@/components/ui/ListCard";
import { Sheet } from "@/components/ui/Sheet";
import { formatNumber } from "@/services/format";

import { NewListCard } from "./NewListCard";
import { useLists } from "./useLists";

export function AddToListSheet() {
  const { id: kanjiId } = useLocalSearchParams<{ id: string }>();
  const { lists, saveList } = useLists();
  if (!getCatalogueIndex().itemsById.has(kanjiId)) return <NotFoundScreen />;

  const toggleMember = (kanji: string) =>
    kanji.includes(kanjiId) ? kanji.replace(kanjiId, "") : kanji + kanjiId;

  return (
    <Sheet title="Add to a list">
      {/* The key clears the field once its list is saved. */}
      <NewListCard key={lists.length} kanji={kanjiId} />
      <ListCard>
        {lists.map(({ id, name, kanji }) => (
          <CheckRow
            key={id}
            label={name}
            detail={`${formatNumber([...kanji].length)} kanji`}
            isChecked={kanji.includes(kanjiId)}
            onToggle={() => saveList({ name, kanji: toggleMember(kanji) }, id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
