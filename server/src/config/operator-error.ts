/** A failure whose message tells the operator what to change. It is printed without a stack. */
export class OperatorError extends Error {}

/** Runs an entry point's `main`, and exits with code 1 if it throws an OperatorError. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
