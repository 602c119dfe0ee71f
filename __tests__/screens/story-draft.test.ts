import { act, screen } from "expo-router/testing-library";

import { expectText, launchApp, pressButtons, relaunchApp, typeText } from "./support/app";

test("text that was typed before a relaunch returns, labelled as a draft", async () => {
  await launchApp("/story/山");
  await typeText("Your story", "Three peaks");
  expect(screen.queryByText("Unsaved draft")).toBeNull();
  await relaunchApp("/story/山");
  expectText("Unsaved draft");
});

test("saving unchanged text keeps a story that arrived while the editor was open", async () => {
  const { account, services: firstServices } = await launchApp("/profile");
  const getUser = (services) => services.auth.store.getState().userServices;
  act(() => getUser(firstServices).collections.stories.setValue("山", "Older."));
  const user = getUser((await relaunchApp("/story/山")).services);
  account.editLogs.stories.push({ key: "山", value: "Newer.", editedAt: Date.now() + 1 });
  await act(() => user.sync.syncNow());

  await pressButtons("Save");
  expect(user.collections.stories.store.getState().values.get("山")).toBe("Newer.");
});
