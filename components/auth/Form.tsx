import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/layout";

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
