import { formatReading, getCatalogueIndex } from "@sumizora/core";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { STATUS_LABELS } from "@/components/sets/status-style";
import { AppText } from "@/components/ui/AppText";
import { useAccess } from "@/hooks/useAccess";
import { useKanji } from "@/hooks/useCatalogue";
import { useHasSynced } from "@/hooks/useHasSynced";
import { useProgress } from "@/hooks/useProgress";
import { useSettings } from "@/hooks/useSettings";

import { describeMatch } from "./describe-match";
import type { ListedResult } from "./result-rows";

interface KanjiResultRowProps {
  result: ListedResult;
  onPress: (id: string) => void;
}

/** Its second line says why the kanji matched, or else gives its readings and state. */
export function KanjiResultRow({ result: { id, kind, text = "" }, onPress }: KanjiResultRowProps) {
  const { isLocked } = useAccess();
  const { romajiEnabled } = useSettings().settings;
  const summary = useKanjiSummary(id, romajiEnabled);
  const item = getCatalogueIndex().itemsById.get(id)!;
  const rowProps = { item, isLocked: isLocked(item), onPress };

  const match = kind && describeMatch(item, { kind, text }, romajiEnabled);
  if (!match) return <KanjiRow {...rowProps} detail={rowProps.isLocked ? "" : summary} />;
  return (
    <KanjiRow
      {...rowProps}
      detail={[match.prefix, match.highlight, match.suffix].join("")}
      styledDetail={
        <>
          {match.prefix}
          <AppText variant="caption" color="accent">
            {match.highlight}
          </AppText>
          {match.suffix}
        </>
      }
    />
  );
}

/** Returns "メイ、あかるい · Known". */
function useKanjiSummary(id: string, romajiEnabled: boolean): string {
  const stage = useProgress().itemStates.get(id)?.stage ?? "unseen";
  const hasSynced = useHasSynced();
  const status = hasSynced ? STATUS_LABELS[stage] : "";
  const readings = useKanji(id)?.mainReadings.map(({ text }) => formatReading(text, romajiEnabled));
  return [readings?.join("、"), status].filter(Boolean).join(" · ");
}
