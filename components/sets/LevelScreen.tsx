import type { JlptLevel } from "@sumizora/core";
import { router } from "expo-router";

import { describeForecast, describeOutlook } from "@/components/goal/describe-goal";
import { useLevelGoal } from "@/components/goal/useLevelGoal";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";

import { SetScreen } from "./SetScreen";
import { SetSummary } from "./SetSummary";
import { useLevelParam } from "./useLevelParam";

export function LevelScreen() {
  const level = useLevelParam();
  if (!level) return <NotFoundScreen />;
  return <SetScreen source={{ type: "level", level }} header={<LevelSummary level={level} />} />;
}

function LevelSummary({ level }: { level: JlptLevel }) {
  const { forecast, goalDate } = useLevelGoal(level);
  const source = { type: "level", level } as const;
  if (forecast.lessonCount === 0)
    return <SetSummary source={source} message="You’ve met every kanji of this level." />;

  const outlook = goalDate ? describeOutlook(goalDate, forecast) : "";
  return (
    <SetSummary
      source={source}
      message={`${describeForecast(forecast)} ${outlook}`}
      action={{
        label: goalDate ? "Change goal" : "Set a goal",
        onPress: () => router.push({ pathname: "/goal/[name]", params: { name: `N${level}` } }),
      }}
    />
  );
}
