import { getCatalogueIndex, getItems, type Kanji } from "@sumizora/core";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { useAccess } from "@/hooks/useAccess";
import { openKanjiPage } from "@/services/navigation";

import { TileSection } from "./TileSection";
import { UsedInSection } from "./UsedInSection";

export function RelatedSections({ kanji }: { kanji: Kanji }) {
  return (
    <>
      <RowSection title="Looks like" ids={kanji.lookAlikeIds} />
      <RowSection title="Other forms" ids={listOtherFormIds(kanji)} />
      <UsedInSection part={kanji} />
      <TileSection title="Related kanji" ids={kanji.siblingIds} />
    </>
  );
}

function listOtherFormIds({ id, formOfId = id }: Kanji): string[] {
  return getCatalogueIndex()
    .items.filter((item) => item.id !== id && (item.formOfId ?? item.id) === formOfId)
    .map((item) => item.id);
}

function RowSection({ title, ids }: { title: string; ids: readonly string[] }) {
  const { isLocked } = useAccess();
  if (ids.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {getItems(getCatalogueIndex(), ids).map((item) => (
          <KanjiRow key={item.id} item={item} isLocked={isLocked(item)} onPress={openKanjiPage} />
        ))}
      </ListCard>
    </Section>
  );
}
