import { formatRomaji } from "@sumizora/core";

import { AppText, type AppTextProps } from "@/components/ui/AppText";
import { useSettings } from "@/hooks/useSettings";

interface ReadingsTextProps extends AppTextProps {
  readings: readonly string[];
}

/** Readings with their okurigana in grey, each followed by its romaji if the learner wants it. */
export function ReadingsText({ readings, variant, ...textProps }: ReadingsTextProps) {
  const { romajiEnabled } = useSettings().settings;
  return (
    <AppText variant={variant} {...textProps}>
      {readings.flatMap((reading, index) => {
        const [stem, okurigana = ""] = reading.split(".");
        const suffix = romajiEnabled ? `${okurigana} ${formatRomaji(reading)}` : okurigana;
        return [
          index === 0 ? stem : `、${stem}`,
          suffix !== "" && (
            <AppText key={reading} variant={variant} color="muted">
              {suffix}
            </AppText>
          ),
        ];
      })}
    </AppText>
  );
}
