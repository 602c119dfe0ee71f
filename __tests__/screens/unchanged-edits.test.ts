import { act } from "expo-router/testing-library";

import { launchApp, pressButtons, relaunchApp } from "./support/app";

const LIST_ID = "3a9ac73b-b217-4f5d-8e17-55f140c273eb";

/** Opens `url` on a device whose collection `name` holds `value`, as the server's does. */
async function launchWithValue(url: string, name: string, key: string, value: object) {
  const getUser = ({ services }) => services.auth.store.getState().userServices;
  const app = await launchApp("/profile");
  act(() => getUser(app).collections[name].setValue(key, value));
  await act(() => getUser(app).sync.syncNow());
  const user = getUser(await relaunchApp(url));
  return {
    editOnServer: (changes: object) =>
      app.account.editLogs[name].push({
        key,
        value: { ...value, ...changes },
        editedAt: Date.now() + 1,
      }),
    syncNow: () => act(() => user.sync.syncNow()),
    getValue: () => user.collections[name].store.getState().values.get(key),
  };
}

test("saving an unchanged goal keeps another device's newer date", async () => {
  const goal = { date: "2030-07-04", baseline: { endDate: "2020-01-01", dailySize: 15 } };
  const app = await launchWithValue("/levels/N5", "goals", "level:5", goal);
  app.editOnServer({ date: "2030-12-05" });
  await pressButtons("Change goal", "Save goal");
  await app.syncNow();
  expect(app.getValue().date).toBe("2030-12-05");
});

test("saving an unchanged list keeps a name that arrived while the editor was open", async () => {
  const list = { name: "Older", kanji: "山", createdAt: 1 };
  const app = await launchWithValue(`/lists/${LIST_ID}`, "lists", LIST_ID, list);
  await pressButtons(/Edit/);
  app.editOnServer({ name: "Newer" });
  await app.syncNow();
  await pressButtons("Save list");
  expect(app.getValue().name).toBe("Newer");
});
