import { DatePicker, Host } from "@expo/ui/swift-ui";

import { ListRow } from "@/components/ui/ListRow";

import type { TimeRowProps } from "./TimeRow";

/** Holds iOS's compact time picker, which opens its own wheel. */
export function TimeRow({ label, value, onChange }: TimeRowProps) {
  return (
    <ListRow
      label={label}
      trailing={
        <Host matchContents ignoreSafeArea="all">
          <DatePicker
            selection={value}
            displayedComponents={["hourAndMinute"]}
            onDateChange={onChange}
          />
        </Host>
      }
    />
  );
}
