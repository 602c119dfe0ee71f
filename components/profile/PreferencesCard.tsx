import { router } from "expo-router";

import { DailySizeStepper } from "@/components/study/DailySizeStepper";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSettings } from "@/hooks/useSettings";
import { formatCount, formatZoneCity } from "@/services/format";

export function PreferencesCard() {
  const { settings, updateSettings } = useSettings();
  return (
    <ListCard>
      <ListRow
        label="Session size"
        detail={formatCount(settings.dailySize, "item")}
        trailing={<DailySizeStepper surface="card" />}
      />
      <SwitchRow
        label="Writing in sessions"
        value={settings.writingEnabled}
        onChange={(writingEnabled) => updateSettings({ writingEnabled })}
      />
      <SwitchRow
        label="Always show the guide"
        detail="Trace kanji instead of writing from memory"
        value={settings.guideAlwaysShown}
        onChange={(guideAlwaysShown) => updateSettings({ guideAlwaysShown })}
      />
      <SwitchRow
        label="Romaji beside readings"
        detail="みず mizu"
        value={settings.romajiEnabled}
        onChange={(romajiEnabled) => updateSettings({ romajiEnabled })}
      />
      <ListRow
        label="Time zone"
        value={formatZoneCity(settings.timeZone)}
        onPress={() => router.push("/time-zone")}
      />
    </ListCard>
  );
}
