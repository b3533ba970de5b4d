/** Prints the cause, and makes the command end with a failure. */
export function complain(error: unknown): undefined {
  console.error(`shelf-audit: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
