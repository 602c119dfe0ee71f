import { countMarks } from "@sumizora/core";

import { confirmAction } from "@/components/ui/confirm-action";
import { useUserServices } from "@/hooks/useUserServices";
import { formatNumber } from "@/services/format";
import { showToast } from "@/services/toast";

interface MarkOptions {
  /** Replaces the toast's text. */
  message?: string;
  /** Reverts what was saved along with the marks. */
  onUndo?: () => void;
}

export function useMarks() {
  const { recordReviews, store } = useUserServices().reviewLog;

  function recordMarks(kind: "known" | "unmark", ids: readonly string[]): boolean {
    const fields = { kind, result: "pass", durationMs: 0, sessionId: null } as const;
    return recordReviews(ids.map((kanjiId) => ({ ...fields, kanjiId }))) !== null;
  }

  /** `ids` must not be known yet. Returns false when the device is full. */
  function markItems(ids: readonly string[], { message, onUndo }: MarkOptions = {}): boolean {
    if (!recordMarks("known", ids)) return false;
    showToast({
      message: message ?? `${formatNumber(ids.length)} kanji marked as known`,
      action: { label: "Undo", onPress: () => recordMarks("unmark", ids) && onUndo?.() },
    });
    return true;
  }

  function confirmUnmark(ids: readonly string[], onUnmarked?: () => void): void {
    const subject = `${formatNumber(ids.length)} kanji`;
    confirmAction({
      title: `Unmark ${subject}?`,
      message:
        "Each goes back to where it was before you marked it, with its lesson if it was new.",
      confirmLabel: "Unmark",
      onConfirm() {
        const { itemStates } = store.getState().progress;
        const markIds = ids.flatMap((id) => Array<string>(countMarks(itemStates.get(id))).fill(id));
        if (!recordMarks("unmark", markIds)) return;
        showToast({ message: `${subject} unmarked` });
        onUnmarked?.();
      },
    });
  }

  return { markItems, confirmUnmark };
}
