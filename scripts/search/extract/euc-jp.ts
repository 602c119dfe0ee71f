import { readFileSync } from "node:fs";

export function readEucJpLines(file: string): string[] {
  return new TextDecoder("euc-jp").decode(readFileSync(file)).trim().split("\n");
}
