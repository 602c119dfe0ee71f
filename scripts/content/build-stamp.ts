import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { writeOutputFile } from "./output-files.ts";

/** The lockfile stands for the source packages. */
const INPUT_PATHS = ["content", "core/src", "scripts", "package-lock.json"];
const OUTPUT_PATHS = ["core/data", "assets/fonts"];
const STAMP_FILE = ".cache/content-stamp";

function listFiles(rootDirectory: string, relativePath: string): string[] {
  const absolutePath = path.join(rootDirectory, relativePath);
  if (!existsSync(absolutePath)) return [];
  if (statSync(absolutePath).isFile()) return [relativePath];
  return readdirSync(absolutePath)
    .sort()
    .flatMap((name) => listFiles(rootDirectory, `${relativePath}/${name}`));
}

function hashPaths(rootDirectory: string, relativePaths: readonly string[]): string {
  const hash = createHash("sha256");
  for (const file of relativePaths.flatMap((entry) => listFiles(rootDirectory, entry))) {
    hash.update(`\0${file}\0`).update(readFileSync(path.join(rootDirectory, file)));
  }
  return hash.digest("hex");
}

function createStamp(rootDirectory: string, inputHash: string): string {
  return `${inputHash} ${hashPaths(rootDirectory, OUTPUT_PATHS)}\n`;
}

export function hashInputs(rootDirectory: string): string {
  return hashPaths(rootDirectory, INPUT_PATHS);
}

/** True when the last build had `inputHash` and its outputs are unchanged. */
export function isBuildCurrent(rootDirectory: string, inputHash: string): boolean {
  const stampPath = path.join(rootDirectory, STAMP_FILE);
  return (
    existsSync(stampPath) &&
    readFileSync(stampPath, "utf8") === createStamp(rootDirectory, inputHash)
  );
}

export function recordBuild(rootDirectory: string, inputHash: string): void {
  const bytes = Buffer.from(createStamp(rootDirectory, inputHash));
  writeOutputFile(rootDirectory, { file: STAMP_FILE, bytes });
}
