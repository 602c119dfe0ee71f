import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { expect, test } from "vitest";

import { ROOT_DIRECTORY } from "../content/files.ts";
import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from "../expo-cli.ts";

const require = createRequire(import.meta.url);

// Without it, an app that is built with Xcode 27 stops at launch on iOS 27.
test("the generated Info.plist adopts the scene life cycle", { timeout: 120_000 }, () => {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...EXPO_OFFLINE_VARIABLES },
      encoding: "utf8",
    },
  );
  const { UISceneConfigurations } = JSON.parse(output).ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
  ]);
});

test("the range of Node versions is React Native's", () => {
  expect(require("../../package.json").engines).toEqual(
    require("react-native/package.json").engines,
  );
});
