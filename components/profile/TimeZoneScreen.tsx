import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { GroupedRow } from "@/components/ui/GroupedRow";
import { ListCard } from "@/components/ui/ListCard";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { VirtualList } from "@/components/ui/VirtualList";
import { useNow } from "@/hooks/useCalendar";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useSettings } from "@/hooks/useSettings";
import { formatZoneCity } from "@/services/format";
import { navigateBack } from "@/services/navigation";
import { systemClock } from "@/services/platform/clock";
import { filterTimeZones, listTimeZones } from "@/services/settings/time-zones";

import { TimeZoneRow } from "./TimeZoneRow";

export function TimeZoneScreen() {
  const { settings, updateSettings } = useSettings();
  const { bottom } = useScreenInsets();
  const [query, setQuery] = useState("");
  const now = useNow();
  // The list scrolls to its top when its data changes, so that must not happen each minute.
  const [openedAt] = useState(now);
  const [allZones] = useState(listTimeZones);
  const deviceZone = { name: systemClock.getTimeZone(), description: "This device’s time zone" };
  const zones =
    query.trim() === "" ? [deviceZone, ...allZones] : filterTimeZones(allZones, query, openedAt);

  function selectZone(timeZone: string): void {
    if (updateSettings({ timeZone })) navigateBack();
  }

  return (
    <Screen title="Time zone" exit="back" layout="fixed">
      <AppText variant="callout" color="muted">
        {`Your study day ends at midnight, ${formatZoneCity(settings.timeZone)} time. Changing it keeps your streak and every review.`}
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
            <TimeZoneRow
              zone={item}
              now={now}
              isCurrent={item.name === settings.timeZone}
              onPress={() => selectZone(item.name)}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title="No time zone matches"
            message="Try a larger city nearby, your country, or an offset such as UTC+9."
          />
        }
      />
    </Screen>
  );
}
