import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { COLUMN_STYLE, GAP, GUTTER } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";

import { SkyStatusBar } from "./SkyStatusBar";

const SKY_HEIGHT_RATIO = 0.38;
/** The part of the sky that stays clear of text. Enlarged text extends the sky downwards. */
export const STAR_BAND_RATIO = 0.7;

interface SkyScreenProps extends PropsWithChildren {
  backdrop: ReactNode;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose?: () => void;
}

/** A page that opens with an edge-to-edge sky, above a column of cards. */
export function SkyScreen({
  backdrop,
  title,
  subtitle,
  footer,
  onClose,
  children,
}: SkyScreenProps) {
  const { colors } = useTheme();
  const { top, bottom, left } = useScreenInsets();
  const skyHeight = SKY_HEIGHT_RATIO * useWindowDimensions().height;

  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <SkyStatusBar />
      <ScrollView bounces={false}>
        <View
          style={[styles.sky, { minHeight: skyHeight, paddingTop: STAR_BAND_RATIO * skyHeight }]}
        >
          <View style={[styles.backdrop, { height: skyHeight }]}>{backdrop}</View>
          {onClose && (
            <IconButton
              icon="close"
              label="Close"
              color="skyText"
              background="skyControlSelected"
              onPress={onClose}
              style={{ position: "absolute", top, left: left + GUTTER }}
            />
          )}
          <AppText variant="title" color="skyText" align="center" role="heading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText color="skyMuted" align="center">
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.column}>{children}</View>
      </ScrollView>
      <View style={[styles.column, { paddingBottom: bottom }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    justifyContent: "flex-end",
    gap: 2,
    padding: 24,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    overflow: "hidden",
    backgroundColor: SKY_COLORS.skyEdge,
  },
  backdrop: { position: "absolute", top: 0, left: 0, right: 0 },
  column: { ...COLUMN_STYLE, gap: GAP, paddingTop: GAP },
});
