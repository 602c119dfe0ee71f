import { useState, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from "react-native";

import { GUTTER } from "@/constants/layout";
import { FONT_FAMILIES, TEXT_STYLES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface TextFieldProps extends Omit<TextInputProps, "value"> {
  /** The accessible name, and the default placeholder. */
  label: string;
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
  /** Sets the bundled Japanese font, without which Android shows Chinese glyph forms. */
  acceptsJapanese?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * An input row for a ListCard, with its error below it. It is uncontrolled, because writing text
 * back can end Japanese composition on iOS. If `defaultValue` is given, it must follow the typed
 * text. To replace the text, change `key` too.
 */
export function TextField({
  label,
  icon,
  error,
  trailing,
  acceptsJapanese = false,
  defaultValue,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const writtenText = useWrittenText(defaultValue);
  const fontFamily = acceptsJapanese ? FONT_FAMILIES.japanese : FONT_FAMILIES.regular;
  return (
    <View>
      <View style={[styles.row, Boolean(trailing) && styles.rowWithTrailing]}>
        {icon && <Icon name={icon} color={error ? "danger" : "muted"} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          defaultValue={writtenText}
          placeholder={label}
          placeholderTextColor={colors.muted}
          style={[styles.input, { color: colors.text, fontFamily }, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

/**
 * React Native overwrites the field with `defaultValue` when that prop changes, and also when the
 * text's colour or size does. Returns `currentText` as it was at the last change of appearance.
 */
function useWrittenText(currentText: string | undefined): string | undefined {
  const { isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [written, setWritten] = useState({ isDark, fontScale, text: currentText });
  if (isDark !== written.isDark || fontScale !== written.fontScale) {
    setWritten({ isDark, fontScale, text: currentText });
  }
  return written.text;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: GUTTER },
  rowWithTrailing: { paddingRight: 4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontSize: TEXT_STYLES.body.fontSize,
    // Android would pad to the font's tallest glyph, which is almost 3 em in the Japanese font.
    includeFontPadding: false,
    paddingHorizontal: 0,
    // The caret shows focus; the browser's square ring would cut across the rounded card.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  error: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
