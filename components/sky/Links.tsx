import type { StarLink } from "@sumizora/core";
import { Path, type PathProps } from "react-native-svg";

import { SKY_COLORS } from "@/constants/palette";

import { LINK_STYLES, type LinkKind } from "./link-styles";
import { formatLinksPath, UNFILLED } from "./sky-paths";

interface LinkPathProps extends Omit<PathProps, "scale"> {
  kind: LinkKind;
  scale: number;
}

export function LinkPath({ kind, scale, ...pathProps }: LinkPathProps) {
  const { color, width, dashes } = LINK_STYLES[kind];
  return (
    <Path
      fill={UNFILLED}
      stroke={SKY_COLORS[color]}
      strokeWidth={width / scale}
      strokeDasharray={dashes?.map((length) => length / scale)}
      strokeLinecap="round"
      {...pathProps}
    />
  );
}

export function Links({ links, ...props }: LinkPathProps & { links: readonly StarLink[] }) {
  if (links.length === 0) return null;
  return <LinkPath d={formatLinksPath(links)} {...props} />;
}
