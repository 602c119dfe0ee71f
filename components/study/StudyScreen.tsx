import { Screen } from "@/components/ui/Screen";
import { useHasAppeared } from "@/hooks/useHasAppeared";
import { useStudyHome } from "@/hooks/useStudyHome";

import { StudySections } from "./StudySections";
import { TodayCard } from "./TodayCard";

export function StudyScreen() {
  const home = useStudyHome();
  const hasAppeared = useHasAppeared();
  return (
    <Screen title="Study">
      <TodayCard {...home} />
      {hasAppeared && <StudySections {...home} />}
    </Screen>
  );
}
