import type { Star } from "@sumizora/core";
import { useState } from "react";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { Sheet } from "@/components/ui/Sheet";
import { useOpenKanjiPage } from "@/hooks/useOpenKanjiPage";

import { describeStar } from "./describe-star";

const PAGE_SIZE = 40;

interface StarListSheetProps {
  stars: readonly Star[];
  onClose: () => void;
}

/** The stars in view as a list, for screen readers and keyboards. */
export function StarListSheet({ stars, onClose }: StarListSheetProps) {
  const openKanjiPage = useOpenKanjiPage();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function openStar(id: string): void {
    onClose();
    openKanjiPage(id);
  }

  return (
    <Sheet title={`Stars in view (${stars.length})`} onClose={onClose}>
      {stars.length === 0 && (
        <EmptyState
          icon="telescope-outline"
          title="Only dark sky here"
          message="Zoom out, or go back to your stars."
        />
      )}
      <ListCard>
        {stars.slice(0, rowCount).map((star) => (
          <KanjiRow
            key={star.item.id}
            item={star.item}
            isLocked={star.isLocked}
            detail={describeStar(star)}
            onPress={openStar}
          />
        ))}
      </ListCard>
      {rowCount < stars.length && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
