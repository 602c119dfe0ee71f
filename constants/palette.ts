/** The night sky looks the same in both colour schemes. */
export const SKY_COLORS = {
  skyCenter: "#1A2254",
  skyEdge: "#070A1E",
  skyControl: "#20275A",
  skyControlSelected: "#323B7C",
  skyText: "#FFFFFF",
  skyMuted: "#C3CBEE",
  skyAccent: "#9CC8FF",
  star: "#FFF1CC",
  starGlow: "#FFD479",
  starUnseen: "#8FA0D8",
  starLocked: "#77777F",
  starLockedLabel: "#9696A0",
  starDisc: "#11173C",
  starLookAlike: "#FF9FCB",
};

const SHARED_COLORS = {
  ...SKY_COLORS,
  onButton: "#FFFFFF",
  dangerButton: "#C9241B",
  scrim: "#00000073",
  transparent: "transparent",
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: "#F2F2F7",
  card: "#FFFFFF",
  text: "#111114",
  muted: "#66666D",
  hairline: "#D9D9DE",
  fill: "#EBEBF0",
  guide: "#E4E4EA",
  outline: "#BEBEC6",
  accent: "#0062D9",
  accentSoft: "#8DBDF7",
  accentFill: "#D9E9FD",
  button: "#0062D9",
  danger: "#C9241B",
  success: "#1E7F3C",
  flame: "#E2560D",
  gold: "#D69400",
  violet: "#7A3FD1",
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: "#000000",
  card: "#1C1C1E",
  text: "#FFFFFF",
  muted: "#A0A0A8",
  hairline: "#38383A",
  fill: "#2C2C2E",
  guide: "#38383C",
  outline: "#55555B",
  accent: "#4DA2FF",
  accentSoft: "#2A609E",
  accentFill: "#1B3557",
  button: "#0A6CE6",
  danger: "#FF6B61",
  success: "#3CC766",
  flame: "#FF8A47",
  gold: "#FFC94D",
  violet: "#BFA0FF",
};

export const PRESSED_OPACITY = 0.65;

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** One colour for each of a kanji's at most four distinct parts. */
  partColors: readonly string[];
  /** One colour for each heatmap step. */
  heatmapColors: readonly string[];
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  partColors: ["#B93D0B", "#0B7268", "#7A3FD1", "#B3236B"],
  heatmapColors: ["#EBEBF0", "#B5D3F7", "#74AEF0", "#2F83E4", "#004DAD"],
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  partColors: ["#FF9F6B", "#4FD8C4", "#BFA0FF", "#FF94C6"],
  heatmapColors: ["#2C2C2E", "#17406F", "#1C63B5", "#3B92F2", "#9CC8FF"],
};
