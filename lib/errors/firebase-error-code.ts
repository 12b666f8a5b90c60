/** Returns a code such as "permission-denied", "functions/internal" or "auth/user-disabled". */
export function getFirebaseErrorCode(error: unknown): string | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : undefined;
}

export function isPermissionDenied(error: unknown): boolean {
  return getFirebaseErrorCode(error) === 'permission-denied';
}
