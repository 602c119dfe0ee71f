import { rmSync, statSync } from "node:fs";
import path from "node:path";

import { beforeEach, describe, expect, test } from "vitest";

import { hashInputs, isBuildCurrent, recordBuild } from "../../content/build-stamp.ts";
import { writeOutputFile } from "../../content/output-files.ts";
import { createTemporaryDirectory } from "./fixtures.ts";

const OUTPUT_FILE = "core/data/catalogue-index.js";

let rootDirectory;
const writeText = (file, text) =>
  writeOutputFile(rootDirectory, { file, bytes: Buffer.from(text) });
const isCurrent = () => isBuildCurrent(rootDirectory, hashInputs(rootDirectory));

beforeEach(() => {
  rootDirectory = createTemporaryDirectory();
  writeText("content/parts.tsv", "input");
  writeText(OUTPUT_FILE, "output");
  recordBuild(rootDirectory, hashInputs(rootDirectory));
});

describe("isBuildCurrent", () => {
  test("is true when nothing has changed", () => {
    expect(isCurrent()).toBe(true);
  });

  test.each([
    "content/parts.tsv",
    "content/stories/new.tsv",
    "scripts/content/fonts.ts",
    "package-lock.json",
    OUTPUT_FILE,
  ])("is false after a change to %s", (file) => {
    writeText(file, "changed");
    expect(isCurrent()).toBe(false);
  });

  test("is false after an output is deleted", () => {
    rmSync(path.join(rootDirectory, OUTPUT_FILE));
    expect(isCurrent()).toBe(false);
  });
});

test("writeOutputFile does not touch a file whose bytes are the same", () => {
  const { ino, mtimeMs } = statSync(path.join(rootDirectory, OUTPUT_FILE));
  writeText(OUTPUT_FILE, "output");
  expect(statSync(path.join(rootDirectory, OUTPUT_FILE))).toMatchObject({ ino, mtimeMs });
});
