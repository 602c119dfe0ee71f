import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Separator } from "./Separator";

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list that looks like a ListCard. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
