import type { StarLink } from "@sumizora/core";
import { Path, type PathProps } from "react-native-svg";

import { formatLinksPath, UNFILLED } from "./sky-paths";

export function Links({ links, ...pathProps }: PathProps & { links: readonly StarLink[] }) {
  if (links.length === 0) return null;
  return <Path d={formatLinksPath(links)} fill={UNFILLED} {...pathProps} />;
}
