import DateTimePicker from "@expo/ui/community/datetime-picker";
import type { LocalDate } from "@sumizora/core";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/services/format-date";

export interface DateRowProps {
  label: string;
  date: LocalDate;
  minDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** The system's date picker: a control in the row on iOS, and a dialog on Android. */
export function DateRow({ label, date, minDate, onChange }: DateRowProps) {
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const picker = (
    <DateTimePicker
      value={parseISO(date)}
      minimumDate={parseISO(minDate)}
      display="compact"
      accentColor={colors.accent}
      onValueChange={(_event, value) => {
        setIsDialogOpen(false);
        onChange(formatISO(value, { representation: "date" }));
      }}
      onDismiss={() => setIsDialogOpen(false)}
      style={Platform.OS === "ios" && styles.control}
    />
  );

  if (Platform.OS === "ios") {
    return <ListRow icon="calendar-outline" label={label} trailing={picker} />;
  }
  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={label}
        value={formatDate(date)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && picker}
    </>
  );
}

const styles = StyleSheet.create({
  // The control takes only its height from its content.
  control: { flex: 1.5 },
});
