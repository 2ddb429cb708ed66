/** Returns a Firebase error code without its product prefix, such as `permission-denied`. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code).replace(/^.*\//, '') : 'unknown';
}

/** Logs the error's name and code only, because a message can quote client data. */
export function logError(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  console.warn(`${operation} failed with ${errorName}, code ${getErrorCode(error)}`);
}
