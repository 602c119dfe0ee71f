import type { SKY_COLORS } from "@/constants/palette";

export type LinkKind = "part" | "user" | "lookAlike" | "sibling";

interface LinkStyle {
  label: string;
  color: keyof typeof SKY_COLORS;
  /** In screen points, like `dashes`. */
  width: number;
  dashes?: number[];
}

/** Each kind differs from the others in its pattern or width, as well as in its colour. */
export const LINK_STYLES: Record<LinkKind, LinkStyle> = {
  part: { label: "Parts", color: "starGlow", width: 2.5 },
  user: { label: "Used in", color: "skyAccent", width: 1.1 },
  lookAlike: { label: "Looks like", color: "starLookAlike", width: 1.4, dashes: [5, 5] },
  sibling: { label: "Related", color: "skyMuted", width: 1.6, dashes: [0.1, 4] },
};
