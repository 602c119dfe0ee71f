import * as Reanimated from "react-native-reanimated";
import * as Worklets from "react-native-worklets";

import { getGestures } from "./gestures";

/** These are worklets on a phone, but Jest runs the libraries without the Babel plugin. */
const LIBRARY_EXPORTS = new Set([...Object.values(Reanimated), ...Object.values(Worklets)]);

/** Returns the callbacks of the current screen's gestures that a phone runs on the UI thread. */
function getUiThreadCallbacks() {
  return getGestures()
    .filter(({ config }) => !config.runOnJS)
    .flatMap(({ handlers }) => Object.entries(handlers).filter(([name]) => name.startsWith("on")));
}

/** Names each plain function that `value` is or reaches. Calling one on the UI thread crashes. */
function listNonWorklets([name, value]): string[] {
  if (typeof value !== "function" || LIBRARY_EXPORTS.has(value)) return [];
  if (!Worklets.isWorkletFunction(value)) return [name];
  return Object.entries(value.__closure)
    .filter(([capturedName]) => !value.__initData.code.includes(`scheduleOnRN(${capturedName}`))
    .flatMap(listNonWorklets);
}

export function expectOnlyWorklets() {
  const callbacks = getUiThreadCallbacks();
  expect(callbacks).not.toHaveLength(0);
  expect(callbacks.flatMap(listNonWorklets)).toEqual([]);
}
