import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { addToDigest, EMPTY_DIGEST, foldReviews, getCollectionDigest } from "@sumizora/core";
import { Sequelize } from "sequelize";
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from "vitest";

import { migrateDatabase } from "../src/database/migrate.ts";
import { CREATE_SCHEMA_SQL } from "../src/database/migrations/001-create-schema.ts";
import { PostgresStorageModule } from "../src/database/postgres-storage.module.ts";
import { hashKey, hashSecret } from "../src/hashing.ts";
import { createClient, downloadReviews, getIds, runInParallel } from "./support/api-client.ts";
import { createTestReview, createTestReviews } from "./support/reviews.ts";
import { createTemporaryDatabase, HAS_POSTGRES } from "./support/temporary-database.ts";
import { TestApi } from "./support/test-api.ts";

const FIXTURES_DIRECTORY = path.join(import.meta.dirname, "fixtures");
const RELEASES = readdirSync(FIXTURES_DIRECTORY);

it.runIf(HAS_POSTGRES)("migrates once when several instances start together", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(async () => void (await database.drop()));
  await runInParallel(4, async () => {
    const sequelize = new Sequelize(database.url, { logging: false });
    await migrateDatabase(sequelize).finally(() => sequelize.close());
  });
  expect(await database.query("SELECT name FROM migrations")).toContainEqual({
    name: "001-create-schema",
  });
});

it.runIf(HAS_POSTGRES)("accepts a code that was mailed under schema 001", async () => {
  const [email, code] = ["hana@example.test", "123456"];
  const api = new TestApi();
  api.database = await createTemporaryDatabase();
  await api.database.query(`${CREATE_SCHEMA_SQL}
    CREATE TABLE migrations AS SELECT '001-create-schema' AS name;
    INSERT INTO codes VALUES ('${hashKey(email)}', '${await hashSecret(code)}', 5, '2999-01-01')`);
  await api.start(PostgresStorageModule.forRoot(api.database.url));
  onTestFinished(() => api.stop());
  await api.confirmCode(email, { code }).expect(200);
});

/** Returns an API that starts on the dump of `release`, with the clock at the dump's time. */
function createReleaseFixture(release: string) {
  const readFixture = (name: string) =>
    readFileSync(path.join(FIXTURES_DIRECTORY, release, name), "utf8");
  const expected = JSON.parse(readFixture("expected.json"));
  const api = new TestApi();

  async function startApi() {
    vi.setSystemTime(expected.dumpedAt);
    api.database = await createTemporaryDatabase();
    await api.database.query(readFixture("dump.sql"));
    await api.start(PostgresStorageModule.forRoot(api.database.url));
  }

  async function stopApi() {
    vi.useRealTimers();
    await api.stop();
  }

  return { api, expected, startApi, stopApi };
}

describe.runIf(HAS_POSTGRES).each(RELEASES)("a database of release %s", (release) => {
  const { api, expected, startApi, stopApi } = createReleaseFixture(release);
  beforeAll(startApi);
  afterAll(stopApi);

  it("accepts the stored password", async () => {
    await api.guest.post("/auth/signin", expected.credentials).expect(200);
  });

  it.each(Object.entries(expected.responses))(
    "answers GET %s as that release did",
    async (route, body) => {
      expect((await createClient(api.url, expected.token).get(route)).body).toMatchObject(body);
    },
  );

  it("recognizes a deleted account's token", async () => {
    const { body } = await createClient(api.url, expected.deletedToken).get("/reviews");
    expect(body.code).toBe("account_deleted");
  });
});

describe.runIf(HAS_POSTGRES).each(RELEASES)("a write to a database of release %s", (release) => {
  const { api, expected, startApi, stopApi } = createReleaseFixture(release);
  beforeEach(startApi);
  afterEach(stopApi);

  it("extends the stored digest with new reviews", async () => {
    const client = createClient(api.url, expected.token);
    await client.post("/reviews/batch", createTestReviews(2)).expect(200);
    const { reviews, digest } = await downloadReviews(client);
    expect(digest).toEqual(addToDigest(EMPTY_DIGEST, getIds(reviews)));
  });

  it.each([
    ["stories", "A new story."],
    ["picks", { order: 1 }],
  ])("extends the digest of %s with a new edit", async (name, value) => {
    const client = createClient(api.url, expected.token);
    const edit = { key: "森", value, editedAt: 1 };
    await client.post(`/collections/${name}/batch`, [edit]).expect(200);
    const { edits, digest } = (await client.get(`/collections/${name}`)).body;
    expect(edits).toContainEqual(edit);
    expect(digest).toEqual(getCollectionDigest(edits));
  });

  it("reverts a stored mark", async () => {
    const client = createClient(api.url, expected.token);
    const mark = expected.responses["/reviews"].reviews.find(({ kind }) => kind === "known");
    const { kanjiId } = mark;
    const unmark = createTestReview({ kanjiId, kind: "unmark", order: mark.order + 1 });
    await client.post("/reviews/batch", [unmark]).expect(200);
    const { reviews } = await downloadReviews(client);
    expect(foldReviews(reviews).itemStates.get(kanjiId)?.stage).toBe("unseen");
  });
});
