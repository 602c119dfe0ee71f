import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { beforeAll, describe, expect, test } from "vitest";

import { ROOT_DIRECTORY } from "../content/files.ts";
import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from "../expo-cli.ts";

const require = createRequire(import.meta.url);

describe("the generated native configuration", () => {
  let config;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"],
      { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EXPO_OFFLINE_VARIABLES }, encoding: "utf8" },
    );
    config = JSON.parse(output);
  }, 120_000);

  // Without it, an app that is built with Xcode 27 stops at launch on iOS 27.
  test("adopts the scene life cycle", () => {
    const { UISceneConfigurations } = config.ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
  });

  test("has no push entitlement", () => {
    expect(config.ios.entitlements).toEqual({});
  });

  test("gives Android's notifications an icon", () => {
    const [application] = config._internal.modResults.android.manifest.manifest.application;
    expect(application["meta-data"].map((entry) => entry.$)).toContainEqual({
      "android:name": "expo.modules.notifications.default_notification_icon",
      "android:resource": "@drawable/notification_icon",
    });
  });
});

test("the range of Node versions is React Native's", () => {
  expect(require("../../package.json").engines).toEqual(
    require("react-native/package.json").engines,
  );
});
