import { reviewPageSchema } from "@sumizora/core";
import supertest from "supertest";

export const PASSWORD = "lantern river ninety";

export function createClient(baseUrl: string, token?: string) {
  const agent = supertest.agent(baseUrl).set(token ? { Authorization: `Bearer ${token}` } : {});
  return {
    get: (path: string) => agent.get(path),
    post: (path: string, body?: object | string) => agent.post(path).type("json").send(body),
    patch: (path: string, body: object) => agent.patch(path).send(body),
  };
}

export type Client = ReturnType<typeof createClient>;

/** Follows the cursor to the last page, and returns that page with every page's reviews. */
export async function downloadReviews(client: Client, after = 0) {
  const page = reviewPageSchema.parse(
    (await client.get(`/reviews?after=${after}`).expect(200)).body,
  );
  if (!page.hasMore) return page;
  const rest = await downloadReviews(client, page.cursor);
  return { ...rest, reviews: [...page.reviews, ...rest.reviews] };
}

export function getIds(rows: { id: string }[]) {
  return rows.map((row) => row.id).sort();
}

export function runInParallel<Result>(count: number, run: (index: number) => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
