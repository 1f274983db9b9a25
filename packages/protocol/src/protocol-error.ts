export type ProtocolErrorCode =
  | 'unsupported_protocol'
  | 'unsupported_algorithm'
  | 'invalid_json'
  | 'invalid_schema'
  | 'limit_exceeded'
  | 'invalid_zip'
  | 'duplicate_entry'
  | 'unsafe_path'
  | 'pack_not_found'
  | 'invalid_timestamp_response';

/** Input that is unsupported or unreadable. It gets no verdict, since nothing was checked. */
export class ProtocolError extends Error {
  override name = 'ProtocolError';

  constructor(
    readonly code: ProtocolErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
