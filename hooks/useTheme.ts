import { use } from "react";

import type { Theme } from "@/constants/palette";
import { ThemeContext } from "@/providers/AppThemeProvider";

export function useTheme(): Theme {
  return use(ThemeContext);
}
