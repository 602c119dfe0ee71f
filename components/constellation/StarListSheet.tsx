import { cullSky, JLPT_LEVELS, sortByPriority } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { z } from "zod";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { Sheet } from "@/components/ui/Sheet";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { openKanjiPage } from "@/services/navigation";

import { describeStar } from "./describe-star";
import { useFilteredSky } from "./useFilteredSky";

const PAGE_SIZE = 40;

/** The sky's filter, layout and camera. A link may hold anything. */
const paramsSchema = z.object({
  filter: z
    .union([z.literal("learned"), z.coerce.number().pipe(z.literal(JLPT_LEVELS)), z.literal("all")])
    .catch("all"),
  aspectRatio: z.coerce.number().min(0.05).max(50).catch(1),
  x: z.coerce.number().catch(0),
  y: z.coerce.number().catch(0),
  scale: z.coerce.number().positive().catch(1),
});

/** The stars in view as a list, for screen readers and keyboards. */
export function StarListSheet() {
  const { filter, aspectRatio, ...camera } = paramsSchema.parse(useLocalSearchParams());
  const { sky } = useFilteredSky(filter, aspectRatio);
  const stars = sortByPriority(cullSky(sky, camera, useWindowDimensions()).stars);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { closeScreen } = useCloseScreen();

  return (
    <Sheet title={`Stars in view (${stars.length})`}>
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
            onPress={(id) => closeScreen(() => openKanjiPage(id))}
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
