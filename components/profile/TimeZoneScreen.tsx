import { useMemo, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { GroupedRow } from "@/components/ui/GroupedRow";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { VirtualList } from "@/components/ui/VirtualList";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useSettings } from "@/hooks/useSettings";
import { formatZoneCity } from "@/services/format";
import { navigateBack } from "@/services/navigation";
import { systemClock } from "@/services/platform/clock";
import { filterTimeZones, listTimeZones } from "@/services/settings/time-zones";

export function TimeZoneScreen() {
  const { settings, updateSettings } = useSettings();
  const { bottom } = useScreenInsets();
  const [query, setQuery] = useState("");
  const allZones = useMemo(() => listTimeZones(), []);
  const zones = useMemo(() => {
    const deviceZone = { name: systemClock.getTimeZone(), description: "This device’s time zone" };
    return query.trim() === "" ? [deviceZone, ...allZones] : filterTimeZones(allZones, query);
  }, [allZones, query]);

  function selectZone(timeZone: string): void {
    if (updateSettings({ timeZone })) navigateBack();
  }

  return (
    <Screen title="Time zone" exit="back" layout="fixed">
      <AppText variant="callout" color="muted">
        {`Your study day ends at midnight, ${formatZoneCity(settings.timeZone)} time. Changing it keeps your past days as they are.`}
      </AppText>
      <ListCard>
        <TextField
          label="City or country"
          icon="search"
          autoCorrect={false}
          onChangeText={setQuery}
        />
      </ListCard>
      <VirtualList
        data={zones}
        keyExtractor={({ name, description }) => name + description}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom }}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === zones.length - 1}>
            <ListRow
              label={formatZoneCity(item.name)}
              detail={item.description}
              value={item.name === settings.timeZone ? "Current" : undefined}
              onPress={() => selectZone(item.name)}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title="No time zone matches"
            message="Try a larger city nearby, or your country."
          />
        }
      />
    </Screen>
  );
}
