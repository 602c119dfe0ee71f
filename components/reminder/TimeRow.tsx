import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { format } from "date-fns/format";
import { useCalendars } from "expo-localization";
import { useState } from "react";

import { ListRow } from "@/components/ui/ListRow";

export interface TimeRowProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

/** Opens Android's time dialog. */
export function TimeRow({ label, value, onChange }: TimeRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;

  return (
    <>
      <ListRow
        label={label}
        value={format(value, is24Hour ? "HH:mm" : "h:mm a")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          value={value}
          is24Hour={is24Hour}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
