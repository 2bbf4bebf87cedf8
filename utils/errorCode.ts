/** The `code` with which a native module rejected, or an empty string if there is none. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
