/** An error that the operator can correct. It is printed without a stack trace. */
export class UsageError extends Error {}

/** Runs `main` and exits with status 1 if it throws. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  }
}
