import { router } from "expo-router";

import { ListRow } from "@/components/ui/ListRow";

export function KnownKanjiRow() {
  return (
    <ListRow
      icon="checkmark-done"
      label="I already know some kanji"
      onPress={() => router.push("/known")}
    />
  );
}
