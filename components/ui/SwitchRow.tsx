import { StyleSheet, Switch } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers and keyboards use the switch itself. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  // activeThumbColor exists on the web only.
  const thumbColors = { thumbColor: colors.onButton, activeThumbColor: colors.onButton };
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        label={label}
        detail={detail}
        trailing={
          <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            trackColor={{ true: colors.success, false: colors.hairline }}
            style={styles.control}
            {...thumbColors}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On iOS, a Switch aligns itself to the top of its row by default.
  control: { alignSelf: "center" },
});
