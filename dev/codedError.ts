/** An error as a native module rejects with it. */
export function createCodedError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}
