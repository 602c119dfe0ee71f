export interface TargetResult {
  name: string;
  measured: string;
  target: string;
  isMet: boolean;
}

/** Prints `results` as a table, and sets exit code 1 when a target is missed. */
export function reportTargets(results: readonly TargetResult[]): void {
  console.table(
    Object.fromEntries(
      results.map(({ name, measured, target, isMet }) => [
        name,
        { measured, target, result: isMet ? "met" : "MISSED" },
      ]),
    ),
  );
  if (results.some((result) => !result.isMet)) process.exitCode = 1;
}
