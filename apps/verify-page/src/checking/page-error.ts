import { ProtocolError } from '@photo-proof/protocol';
import { describeProtocolError } from '@photo-proof/protocol/presentation';

const MESSAGES = {
  link_unavailable: 'This pack is no longer available.',
  empty_collection: 'This collection has no packs to show.',
  unreadable_file: 'One of the files could not be read. Download the pack again.',
  insecure_context: 'Browsers can only run these checks on a secure page, whose address starts with https.',
  unsupported_browser:
    'This browser cannot check the signatures. Update it, or open the page in another browser.',
};

const INTERRUPTED_MESSAGE = 'Something that the checks need did not load. Check your connection, then retry.';

export class PageError extends Error {
  constructor(
    readonly code: keyof typeof MESSAGES,
    message: string,
  ) {
    super(message);
  }
}

/** Tells the reader why there is no verdict. */
export function describeError(error: unknown): string {
  if (error instanceof PageError) return MESSAGES[error.code];
  if (error instanceof ProtocolError) return describeProtocolError(error.code);
  return INTERRUPTED_MESSAGE;
}
