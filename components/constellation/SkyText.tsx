import { AppText, type AppTextProps } from "@/components/ui/AppText";

import { MAX_SKY_FONT_SCALE } from "./useSkyBands";

export function SkyText(props: AppTextProps) {
  return (
    <AppText
      variant="caption"
      color="skyMuted"
      maxFontSizeMultiplier={MAX_SKY_FONT_SCALE}
      {...props}
    />
  );
}
