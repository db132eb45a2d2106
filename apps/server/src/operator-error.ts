/** A fault that the operator can put right. The command line prints its message and no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
