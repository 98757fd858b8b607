/** A native module rejects with an object whose `code` names the failure. */
export function hasNativeErrorCode(error: unknown, codes: string[]): boolean {
  if (typeof error !== 'object' || error === null || !('code' in error)) return false;
  return codes.some(code => code === error.code);
}
