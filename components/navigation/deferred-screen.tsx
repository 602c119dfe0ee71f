import type { ComponentType } from "react";

import * as screens from "./screens";

export type ScreenName = keyof typeof screens;

/** Phones have every screen in their one bundle. */
export function getDeferredScreen(name: ScreenName): ComponentType {
  return screens[name];
}

export function preloadScreens(): void {}
