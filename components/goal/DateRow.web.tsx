import { ListRow } from "@/components/ui/ListRow";
import { GAP, MIN_TOUCH_SIZE } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

import type { DateRowProps } from "./DateRow";

/** Without a maximum, a browser accepts years of six digits. */
const MAX_DATE = "9999-12-31";

/** Expo's date picker draws nothing in a browser. */
export function DateRow({ label, date, minDate, onChange }: DateRowProps) {
  const { colors, isDark } = useTheme();
  const input = (
    <input
      type="date"
      aria-label={label}
      defaultValue={date}
      min={minDate}
      max={MAX_DATE}
      required
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      style={{
        height: MIN_TOUCH_SIZE,
        paddingInline: GAP,
        border: 0,
        borderRadius: GAP,
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.callout.fontSize,
        color: colors.text,
        backgroundColor: colors.fill,
        colorScheme: isDark ? "dark" : "light",
      }}
    />
  );
  return <ListRow icon="calendar-outline" label={label} trailing={input} />;
}
