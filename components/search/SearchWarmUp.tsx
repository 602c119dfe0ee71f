import { KanjiPage } from "@/components/detail/KanjiPage";
import { WarmUp } from "@/components/ui/WarmUp";
import { useKanji } from "@/hooks/useCatalogue";

import { ResultRow } from "./ResultRow";

const SAMPLE_ID = "休";

/** Prepares for the first keystroke, and for the first tap on a result. */
export function SearchWarmUp() {
  const kanji = useKanji(SAMPLE_ID);
  if (!kanji) return null;
  return (
    <WarmUp>
      <ResultRow id={kanji.id} kind="character" text={kanji.id} isFirst={false} isLast />
      <KanjiPage item={kanji} />
    </WarmUp>
  );
}
