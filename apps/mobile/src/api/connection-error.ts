/** `offline`: the server could not be reached. `timeout`: it gave no answer, and may have acted. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
  readonly kind: 'offline' | 'timeout';

  constructor(kind: ConnectionError['kind']) {
    super(kind);
    this.kind = kind;
  }
}
