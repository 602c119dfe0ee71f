import type { KanjiStatus } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import { GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { getStatusStyle, STATUS_LABELS } from "./status-style";

const EXPLANATIONS: Record<KanjiStatus, string> = {
  known: "You’ve recalled it several times, or you marked it yourself.",
  learning: "You’ve had its lesson, and it’s still settling in.",
  unseen: "You haven’t had its lesson yet.",
  locked: "It opens with a subscription.",
};

const UNLOCKED_STATUSES = ["known", "learning", "unseen"] as const;

/** Names the tiles' appearances, and explains the names when pressed. */
export function StatusKey({ hasLockedItems }: { hasLockedItems: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const statuses = hasLockedItems ? ([...UNLOCKED_STATUSES, "locked"] as const) : UNLOCKED_STATUSES;
  return (
    <>
      <Touchable
        aria-label="What the tiles mean"
        onPress={() => setIsOpen(true)}
        style={styles.key}
      >
        {statuses.map((status) => (
          <View key={status} style={styles.entry}>
            <Swatch status={status} size={14} />
            <AppText variant="caption" color="muted">
              {STATUS_LABELS[status]}
            </AppText>
          </View>
        ))}
        <Icon name="information-circle-outline" size={18} color="accent" />
      </Touchable>
      {isOpen && (
        <Dialog title="What the tiles mean" onClose={() => setIsOpen(false)}>
          <ListCard>
            {statuses.map((status) => (
              <ListRow
                key={status}
                leading={<Swatch status={status} size={28} />}
                label={STATUS_LABELS[status]}
                detail={EXPLANATIONS[status]}
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}

function Swatch({ status, size }: { status: KanjiStatus; size: number }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 3.5 };
  return (
    <View style={[styles.swatch, shape, getStatusStyle(status, colors)]}>
      {status === "locked" && <Icon name="lock-closed" size={size * 0.65} color="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: GUTTER,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-evenly",
    columnGap: 4,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { alignItems: "center", justifyContent: "center" },
});
