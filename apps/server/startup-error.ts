/** A failure that the operator can correct. */
export class StartupError extends Error {}

/** Runs `main` and exits. A `StartupError` prints its message without a stack, and exits with 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<never> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
  process.exit(0);
}
