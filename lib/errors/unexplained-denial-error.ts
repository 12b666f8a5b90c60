/** The rules denied a write, and reading again found no cause. Usually the cause has passed in between. */
export class UnexplainedDenialError extends Error {
  override readonly name = 'UnexplainedDenialError';
}
