import { FirstSyncGate } from "@/components/sync/FirstSyncGate";
import { Screen } from "@/components/ui/Screen";

import { StudySections } from "./StudySections";
import { TodayCard } from "./TodayCard";
import { useStudyHome } from "./useStudyHome";

export function StudyScreen() {
  const home = useStudyHome();
  return (
    <Screen title="Study">
      <FirstSyncGate isSkippable>
        <TodayCard {...home} />
        <StudySections {...home} />
      </FirstSyncGate>
    </Screen>
  );
}
