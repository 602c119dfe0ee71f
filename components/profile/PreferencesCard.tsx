import { MAX_DAILY_SIZE, MIN_DAILY_SIZE } from "@sumizora/core";
import { router } from "expo-router";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";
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
        trailing={
          <Stepper
            surface="card"
            value={settings.dailySize}
            min={MIN_DAILY_SIZE}
            max={MAX_DAILY_SIZE}
            decreaseLabel="Fewer items"
            increaseLabel="More items"
            onChange={(dailySize) => updateSettings({ dailySize })}
          />
        }
      />
      <SwitchRow
        label="Writing in sessions"
        value={settings.writingEnabled}
        onChange={(writingEnabled) => updateSettings({ writingEnabled })}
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
