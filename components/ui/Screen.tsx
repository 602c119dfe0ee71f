import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";

import { KeyboardAwareScrollView } from "./keyboard";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

/** Keeps a form's error and submit button visible below the focused field. */
const KEYBOARD_CLEARANCE = 120;

interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /**
   * "form" also scrolls the focused field above the keyboard. "fixed" does not scroll: its
   * children fill the page and apply the bottom inset themselves.
   */
  layout?: "scroll" | "form" | "fixed";
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
}

/** The grey page: a header, then a centred column of cards that is clear of every inset. */
export function Screen({ layout = "scroll", footer, children, ...headerProps }: ScreenProps) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useScreenInsets();
  const scrollProps = {
    contentContainerStyle: [styles.content, { paddingBottom: footer ? 0 : bottom }],
    keyboardShouldPersistTaps: "handled" as const,
    children,
  };

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {Boolean(headerProps.title ?? headerProps.exit) && (
        <View style={styles.header}>
          <ScreenHeader {...headerProps} />
        </View>
      )}
      {layout === "scroll" && <ScrollView {...scrollProps} />}
      {layout === "form" && (
        <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...scrollProps} />
      )}
      {layout === "fixed" && <View style={[styles.content, styles.fill]}>{children}</View>}
      {Boolean(footer) && <View style={[styles.footer, { paddingBottom: bottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...COLUMN_STYLE, paddingBottom: 8 },
  content: { ...COLUMN_STYLE, gap: GAP },
  footer: { ...COLUMN_STYLE, gap: GAP, paddingTop: GAP },
});
