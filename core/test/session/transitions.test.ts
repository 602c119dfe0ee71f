import { describe, expect, test } from "vitest";

import {
  addReview,
  advanceSession,
  appendReviews,
  createReviewInput,
  createStudySession,
  foldReviews,
  getCatalogueIndex,
  getCurrentCard,
  getItemPosition,
  getQuickCheckPosition,
  queueTracing,
  removeUnavailableCards,
  skipQuickCheck,
  summarizeSession,
} from "../../src/index.ts";
import { makeReview } from "../progress/fixtures.ts";
import { makeOptions, TODAY } from "../scheduling/fixtures.ts";

function makeCards(kind, ids) {
  return [...ids].map((kanjiId) => ({ kind, kanjiId }));
}

function createPlayer(cards, { history = [], writingEnabled = false } = {}) {
  let progress = foldReviews(history);
  const player = {
    session: createStudySession({ id: null, mode: "standard", cards, updatedOn: TODAY }),

    answerCard(result = "pass", transition = (session) => session) {
      const input = createReviewInput(player.session, { result, durationMs: 1000 });
      if (input) {
        const review = makeReview(input, progress);
        progress = appendReviews(progress, [review]);
        player.session = addReview(player.session, review, progress.itemStates);
      }
      const options = makeOptions(getCatalogueIndex(), [...progress.itemStates.values()], {
        writingEnabled,
      });
      player.session = advanceSession(transition(player.session), options);
    },

    /** Answers every remaining card, and returns all of the session's cards. */
    finishSession(forgottenIds = "") {
      for (let card; (card = getCurrentCard(player.session));) {
        player.answerCard(forgottenIds.includes(card.kanjiId) ? "fail" : "pass");
      }
      return player.session.cards;
    },
  };
  return player;
}

/** Abbreviates each card to the first letter of its kind. */
function formatKinds(cards) {
  return cards.map(({ kind }) => kind[0]).join("");
}

describe("a quick check", () => {
  const LESSONS = makeCards("lesson", "木人亻休一口日");

  function startFirstCheck(options?) {
    const player = createPlayer(LESSONS, options);
    for (let index = 0; index < 5; index++) player.answerCard();
    return player;
  }

  function reachRepeatInCheck() {
    const player = startFirstCheck();
    for (const result of ["fail", "pass", "pass", "pass"]) player.answerCard(result);
    return player.session;
  }

  test("follows five lessons, and the last card", () => {
    expect(formatKinds(createPlayer(LESSONS).finishSession())).toBe("lllllrrrrrllrr");
  });

  test("traces the kanji that contains the others", () => {
    const { cards } = startFirstCheck({ writingEnabled: true }).session;
    expect(cards.filter(({ kind }) => kind === "writing")).toMatchObject([
      { kanjiId: "休", hasGuide: true },
    ]);
  });

  test("waits for the tracing card of the fifth lesson", () => {
    const player = createPlayer(LESSONS);
    for (let index = 0; index < 4; index++) player.answerCard();
    player.answerCard("pass", queueTracing);
    expect(formatKinds(player.finishSession())).toBe("lllllwrrrrrllrr");
  });

  test("has a count of its own", () => {
    const player = startFirstCheck();
    player.answerCard("fail");
    expect(getQuickCheckPosition(player.session)).toEqual({ number: 2, count: 5 });
  });

  test("keeps its count on a repeat", () => {
    expect(getQuickCheckPosition(reachRepeatInCheck())).toEqual({ number: 4, count: 5 });
  });

  test("leaves the session's counter as it is", () => {
    expect(getItemPosition(startFirstCheck().session)).toEqual({ number: 5, count: 7 });
  });

  test("is skipped as a whole", () => {
    const player = startFirstCheck();
    player.answerCard();
    expect(getCurrentCard(skipQuickCheck(player.session))).toEqual({
      kind: "lesson",
      kanjiId: "口",
    });
  });

  test("is skipped from a repeat too", () => {
    expect(getCurrentCard(skipQuickCheck(reachRepeatInCheck())).kanjiId).toBe("口");
  });

  test("removes no item when it is skipped twice", () => {
    const session = skipQuickCheck(startFirstCheck().session);
    expect(skipQuickCheck(session)).toBe(session);
  });

  test("adds XP but no items to the summary", () => {
    const player = createPlayer(LESSONS);
    player.finishSession();
    expect(summarizeSession(player.session)).toMatchObject({
      itemIds: [..."木人亻休一口日"],
      xp: 7 * 15,
    });
  });
});

describe("a forgotten card", () => {
  const IDS = "木人一口日十";
  const lessons = [...IDS].map((kanjiId) => makeReview({ kanjiId }));
  const lapses = [...IDS].map((kanjiId) =>
    makeReview({ kanjiId, kind: "recall", result: "fail" }, foldReviews(lessons)),
  );

  test("returns once, three cards later", () => {
    const cards = createPlayer(makeCards("recall", IDS), { history: lessons }).finishSession("木");
    expect(cards.map(({ kanjiId }) => kanjiId).join("")).toBe("木人一口木日十");
  });

  test("is graded only once", () => {
    const player = createPlayer(makeCards("recall", "木"), { history: lessons });
    player.finishSession("木");
    expect(player.session.reviews).toHaveLength(1);
  });

  test("is followed by a comparison after a repeated lapse, at most twice in a session", () => {
    const player = createPlayer(makeCards("recall", "木人一"), {
      history: [...lessons, ...lapses],
    });
    expect(formatKinds(player.finishSession("木人一"))).toBe("rcrcrrrr");
  });
});

test("a lesson is dropped when a part is neither learned nor taught before it", () => {
  const { session } = createPlayer(makeCards("lesson", "人亻休"));
  const { cards } = removeUnavailableCards(session, makeOptions(getCatalogueIndex()));
  expect(cards).toEqual(makeCards("lesson", "人亻"));
});
