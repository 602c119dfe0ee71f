import { ListRow } from "@/components/ui/ListRow";
import { formatZoneCity } from "@/services/format";
import { getZoneClock } from "@/services/settings/utc-offsets";

interface TimeZoneRowProps {
  zone: { name: string; description: string };
  now: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function TimeZoneRow({ zone, now, isCurrent, onPress }: TimeZoneRowProps) {
  const clock = getZoneClock(zone.name, now);
  const city = formatZoneCity(zone.name);
  return (
    <ListRow
      label={isCurrent ? `${city} (current)` : city}
      detail={clock ? `${zone.description} · ${clock.offsetText}` : zone.description}
      value={clock?.time}
      onPress={onPress}
    />
  );
}
