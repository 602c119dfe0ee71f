import type { PropsWithChildren, ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";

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

/** A page of a stack: the header, then a centred column of cards that is clear of every inset. */
export function Screen({ layout = "scroll", footer, children, ...headerProps }: ScreenProps) {
  const { bottom, left, right } = useScreenInsets();
  // iOS adds the header and the bottom inset to a scroll view's content itself.
  const paddingBottom = footer || Platform.OS === "ios" ? GAP : bottom;
  const scrollProps: ScrollViewProps = {
    contentInsetAdjustmentBehavior: "automatic",
    contentContainerStyle: [styles.content, { paddingBottom }],
    keyboardShouldPersistTaps: "handled",
    children,
  };

  return (
    // Not collapsable: a large title follows only a scroll view that is a first child.
    <View collapsable={false} style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
      <ScreenHeader {...headerProps} isContentFixed={layout === "fixed"} />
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
  content: { ...COLUMN_STYLE, gap: GAP },
  footer: { ...COLUMN_STYLE, gap: GAP, paddingTop: GAP },
});
