import { isLinkLit, isLinkShort, type Sky } from "@sumizora/core";

import { SKY_COLORS } from "@/constants/palette";

import { Links } from "./Links";

/** In screen points: one pixel of a dense display, which is also the cheapest line to draw. */
const LONG_LINK_WIDTH = 0.33;

interface SkyLinksProps {
  sky: Sky;
  scale: number;
  isDimmed: boolean;
}

/** Draws the short links of `sky`, and faintly its long ones between lit stars. */
export function SkyLinks({ sky, scale, isDimmed }: SkyLinksProps) {
  const opacity = isDimmed ? 0.35 : 1;
  const shortLinks = sky.partLinks.filter(isLinkShort);
  const longLinks = sky.partLinks.filter((link) => isLinkLit(link) && !isLinkShort(link));
  // More links get fainter, or they would fog the sky.
  const longLinkOpacity = 2.2 / Math.sqrt(longLinks.length);
  const partProps = { kind: "part", scale, strokeWidth: 0.8 / Math.sqrt(scale) } as const;

  return (
    <>
      <Links
        {...partProps}
        links={longLinks}
        strokeOpacity={opacity * Math.min(0.8, longLinkOpacity)}
        strokeWidth={LONG_LINK_WIDTH / scale}
      />
      <Links
        kind="sibling"
        scale={scale}
        links={sky.siblingLinks.filter(isLinkShort)}
        strokeOpacity={opacity * 0.6 * Math.min(1, scale)}
      />
      <Links
        {...partProps}
        links={shortLinks.filter((link) => !isLinkLit(link))}
        stroke={SKY_COLORS.starUnseen}
        strokeOpacity={opacity * 0.45}
      />
      <Links {...partProps} links={shortLinks.filter(isLinkLit)} strokeOpacity={opacity * 0.6} />
    </>
  );
}
