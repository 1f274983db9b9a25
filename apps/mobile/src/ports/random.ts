export interface Random {
  /** A version 4 UUID from a cryptographic generator. */
  createUuid(): string;
}
