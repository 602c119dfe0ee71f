import type { KanjiSummary, KnownPlan } from "@sumizora/core";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { GUTTER } from "@/constants/layout";
import { useAccess } from "@/hooks/useAccess";
import { formatCount, formatNumber } from "@/services/format";

const MAX_LISTED_COUNT = 120;

export function KnownPreview({ plan, hasText }: { plan: KnownPlan; hasText: boolean }) {
  const { access } = useAccess();
  const { items, parts, lockedItems, alreadyKnownItems } = plan;
  const isEmpty = items.length + lockedItems.length + alreadyKnownItems.length === 0;
  if (isEmpty && !hasText) return null;

  return (
    <Section title="Preview">
      <ListCard>
        {isEmpty && (
          <ListRow
            icon="search"
            iconColor="muted"
            label="No common-use kanji in this text"
            detail="Try words written in kanji, such as 日本語."
          />
        )}
        {items.length > 0 && (
          <ListRow
            icon="checkmark-circle"
            iconColor="success"
            label={`${formatNumber(items.length)} kanji to mark`}
            detail={
              parts.length > 0 &&
              `Along with ${formatCount(parts.length, "part")} you haven’t met here yet`
            }
          />
        )}
        {lockedItems.length > 0 && (
          <ListRow
            icon="lock-closed"
            iconColor="muted"
            label={`${formatNumber(lockedItems.length)} kanji left out`}
            detail={
              access === "stale"
                ? "Connect to confirm your subscription first."
                : "Kanji beyond the N5 path need a subscription."
            }
            onPress={() => router.push("/upgrade")}
          />
        )}
        {alreadyKnownItems.length > 0 && (
          <ListRow
            icon="star"
            iconColor="gold"
            label={`${formatNumber(alreadyKnownItems.length)} kanji already known`}
          />
        )}
        {items.length > 0 && <AppText style={styles.kanji}>{formatKanjiList(items)}</AppText>}
      </ListCard>
    </Section>
  );
}

function formatKanjiList(items: readonly KanjiSummary[]): string {
  const listedIds = items.slice(0, MAX_LISTED_COUNT).map(({ id }) => id);
  const remainingCount = items.length - listedIds.length;
  return (
    listedIds.join(" ") + (remainingCount > 0 ? ` and ${formatNumber(remainingCount)} more` : "")
  );
}

const styles = StyleSheet.create({
  kanji: { padding: GUTTER, fontSize: 20, lineHeight: 30 },
});
