import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { formatNumber } from "@/services/format";

interface PreviewNotesProps {
  weakCount: number;
  lockedCount: number;
  knownCount: number;
}

/** Explains the kanji that are unticked, locked or left out of the preview. */
export function PreviewNotes({ weakCount, lockedCount, knownCount }: PreviewNotesProps) {
  if (weakCount + lockedCount + knownCount === 0) return null;
  return (
    <ListCard>
      {weakCount > 0 && (
        <ListRow
          icon="ellipse-outline"
          iconColor="muted"
          label={`${formatNumber(weakCount)} left unticked`}
          detail="Your cards show them as new or still shaky."
        />
      )}
      {lockedCount > 0 && (
        <ListRow
          icon="lock-closed"
          iconColor="muted"
          label={`${formatNumber(lockedCount)} locked for now`}
          detail="We’ll remember, so there’s nothing to redo once you subscribe."
        />
      )}
      {knownCount > 0 && (
        <ListRow icon="star" iconColor="gold" label={`${formatNumber(knownCount)} already known`} />
      )}
    </ListCard>
  );
}
