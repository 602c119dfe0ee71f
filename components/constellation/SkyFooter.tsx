import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkyFade } from "@/components/sky/SkyGradients";
import { COLUMN_STYLE, GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";

/** In points above the controls. */
const FADE_HEIGHT = 20;

interface SkyFooterProps extends PropsWithChildren {
  card: ReactNode;
  /** Whether the card is above the controls, or beside them. */
  isStacked: boolean;
}

/** Lays out a star's card and a row of controls at the bottom of the sky. */
export function SkyFooter({ card, isStacked, children }: SkyFooterProps) {
  const { bottom, left, right } = useScreenInsets();
  const fadeHeight = bottom + MIN_TOUCH_SIZE + FADE_HEIGHT;
  const rowStyle = [styles.row, { left: left + GUTTER, right: right + GUTTER }];
  return (
    <>
      <View style={[styles.fade, { height: fadeHeight }]}>
        <SkyFade clearAt={0} darkAt={(1.5 * FADE_HEIGHT) / fadeHeight} />
      </View>
      <View style={[styles.footer, isStacked ? COLUMN_STYLE : rowStyle, { bottom }]}>
        <View style={[styles.cell, !isStacked && styles.rowCell]}>{card}</View>
        <View style={[styles.cell, styles.controls, !isStacked && styles.rowCell]}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", bottom: 0, width: "100%", pointerEvents: "none" },
  footer: { position: "absolute", gap: 8, pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
  cell: { pointerEvents: "box-none" },
  rowCell: { width: "45%" },
  controls: { flexDirection: "row", alignItems: "center", gap: 6 },
});
