import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ShowcaseSky } from "@/components/sky/ShowcaseSky";
import { SkyStatusBar } from "@/components/sky/SkyStatusBar";
import { KeyboardAwareScrollView } from "@/components/ui/keyboard";
import { COLUMN_STYLE, GUTTER, MAX_COLUMN_WIDTH } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";

import { WelcomeForm } from "./WelcomeForm";
import { WelcomeIntro } from "./WelcomeIntro";

const SHEET_RADIUS = 32;
const MIN_SKY_HEIGHT = 40;
const WIDE_SKY_OVERLAP = 60;
/** Keeps the password field and the submit button visible while the email field has focus. */
const KEYBOARD_CLEARANCE = 150;

export function WelcomeScreen() {
  const { colors } = useTheme();
  const { top, bottom } = useScreenInsets();
  const isWide = useWindowDimensions().width > MAX_COLUMN_WIDTH;

  return (
    <View style={styles.screen}>
      <SkyStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.sky, isWide && styles.wideSky, { minHeight: top + MIN_SKY_HEIGHT }]}>
          <ShowcaseSky learnedFraction={0.12} />
        </View>
        <View style={styles.intro}>
          <WelcomeIntro />
        </View>
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.page, paddingBottom: bottom },
            isWide && styles.floatingSheet,
          ]}
        >
          <WelcomeForm />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SKY_COLORS.skyEdge },
  content: { flexGrow: 1 },
  // The title overlaps the end of the sky's fade.
  sky: { flexGrow: 12, marginBottom: -GUTTER },
  // Beside a floating form, the stars reach further down.
  wideSky: { flexBasis: WIDE_SKY_OVERLAP, marginBottom: -WIDE_SKY_OVERLAP },
  intro: { flexGrow: 3, paddingBottom: 20 },
  sheet: {
    ...COLUMN_STYLE,
    paddingTop: 24,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  floatingSheet: { maxWidth: 420, borderRadius: SHEET_RADIUS, marginBottom: 48, paddingBottom: 12 },
});
