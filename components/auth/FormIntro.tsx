import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GUTTER } from "@/constants/layout";

export function FormIntro({ children }: PropsWithChildren) {
  return (
    <AppText color="muted" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
