import { readFileSync } from "node:fs";

/** A model-labelled query. All of `expect` must be among the first `within` results. */
export interface QueryCase {
  kind: string;
  query: string;
  /** Empty when nothing may match. */
  expect: string[];
  within: number;
  /** One of `expect` is enough. */
  anyOf?: boolean;
  /** `expect` must appear in this order. */
  ordered?: boolean;
}

export const CASE_SET_NAMES = ["queries", "more-queries", "everyday-queries"] as const;

export function readQueryCases(name: (typeof CASE_SET_NAMES)[number]): QueryCase[] {
  return readFileSync(new URL(`cases/${name}.jsonl`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line) as QueryCase);
}

export function isCasePassed(queryCase: QueryCase, resultIds: readonly string[]): boolean {
  const { expect, within, anyOf, ordered } = queryCase;
  if (expect.length === 0) return resultIds.length === 0;
  const foundIds = resultIds.slice(0, within).filter((id) => expect.includes(id));
  if (anyOf) return foundIds.length > 0;
  return ordered ? foundIds.join() === expect.join() : foundIds.length === expect.length;
}
