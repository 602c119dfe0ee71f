import { it } from "vitest";

import { describeApi } from "./support/test-api.ts";

describeApi("settings", (api) => {
  it("keeps the later edit of each setting", async () => {
    const account = await api.createAccount();
    const dailySize = { value: 30, editedAt: 2_000 };
    const romajiEnabled = { value: true, editedAt: 1_000 };
    await account.patch("/settings", { dailySize });
    await account
      .patch("/settings", { dailySize: { value: 10, editedAt: 1_000 }, romajiEnabled })
      .expect(200, { dailySize, romajiEnabled });
  });

  it("loses none of several parallel edits", async () => {
    const account = await api.createAccount();
    const edits = {
      dailySize: { value: 20, editedAt: 1 },
      writingEnabled: { value: false, editedAt: 1 },
      romajiEnabled: { value: true, editedAt: 1 },
      timeZone: { value: "Europe/London", editedAt: 1 },
    };
    await Promise.all(
      Object.entries(edits).map(([name, edit]) => account.patch("/settings", { [name]: edit })),
    );
    await account.get("/settings").expect(200, edits);
  });

  it.each([4, 51])("refuses a session size of %i", async (value) => {
    const account = await api.createAccount();
    await account.patch("/settings", { dailySize: { value, editedAt: 1 } }).expect(400);
    await account.get("/settings").expect(200, {});
  });
});
