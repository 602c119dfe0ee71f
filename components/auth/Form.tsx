import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/layout";

/** Renders a form element on the web, which password managers need to group the fields. */
export function Form({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="form" aria-label={label} style={styles.form}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: GAP },
});
