/** A fault that the operator can put right. The command line prints its message and no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** What an error says, for the operator's terminal. A failed connection has one for each address. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(reasonOf).join('; ');
  return error instanceof Error ? error.message : String(error);
}
