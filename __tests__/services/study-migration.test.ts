import { describe, expect, test } from "vitest";

import { createSignedInApp } from "./support/device";
import { attachStudy, FAIL, recordLessons } from "./support/study";

describe("the study state of release 1.0", () => {
  async function restartWithV1State(sessionFields) {
    const study = attachStudy(await createSignedInApp());
    recordLessons(study.app, ["木"]);
    study.app.user.storage.write("study.v1", {
      session: {
        id: study.device.createId(),
        mode: "standard",
        cards: [
          { kanjiId: "木", kind: "lesson" },
          { kanjiId: "人", kind: "lesson" },
        ],
        cardIndex: 1,
        phase: "initial",
        pendingAnswer: null,
        reviews: [],
        updatedOn: study.app.user.todayStore.getState(),
        ...sessionFields,
      },
      consecutiveStrengthenCount: 2,
      priorityIds: ["時", "休"],
    });
    return study.restartApp().restartApp();
  }

  test("reopens its session at the same card", async () => {
    expect((await restartWithV1State({})).getCard()).toEqual({ kanjiId: "人", kind: "lesson" });
  });

  test("keeps the pending answer of a lesson's tracing card", async () => {
    const study = await restartWithV1State({ cardIndex: 0, phase: "writing", pendingAnswer: FAIL });
    study.endSession();
    expect(study.getSavedSession().reviews).toMatchObject([
      { kanjiId: "木", kind: "writing", result: "fail" },
    ]);
  });

  test("keeps its Learn this next choices in order", async () => {
    const study = await restartWithV1State({});
    expect(study.lessonChoices.store.getState().pickedIds).toEqual(["時", "休"]);
  });
});
