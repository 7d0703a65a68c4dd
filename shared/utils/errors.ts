/** Returns the message of the innermost cause of `error`. */
export function getRootCauseMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootCauseMessage(error.cause);
}
