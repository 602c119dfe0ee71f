import type { TextStyle } from "react-native";

export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  /** Handwritten forms, for kanji shown on their own. */
  kanji: "KleeOne",
  japanese: "NotoSansJP",
} as const;

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  figure: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  story: { fontFamily: regular, fontSize: 17, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  callout: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  calloutStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
