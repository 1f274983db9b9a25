import type { ProtocolErrorCode } from '../protocol-error';

const ERROR_SENTENCES: Record<ProtocolErrorCode, string> = {
  unsupported_protocol:
    'This pack could not be checked, because it uses a format that this verifier does not know.',
  unsupported_algorithm:
    'This pack could not be checked, because this browser or program is too old. Try a newer one.',
  invalid_json: 'This pack could not be checked, because a file is damaged or incomplete. Download it again.',
  invalid_schema:
    'This pack could not be checked, because a file lacks something or holds the wrong kind of data.',
  limit_exceeded: 'This could not be checked, because it is larger than any proof pack can be.',
  invalid_zip: 'This zip file could not be read. Download it again.',
  duplicate_entry: 'This could not be checked, because it holds two files with the same name.',
  unsafe_path: 'This zip file was not opened, because it names a file outside itself.',
  pack_not_found: 'This could not be checked, because a pack.json file is missing.',
  invalid_timestamp_response: 'The timestamp authority’s answer could not be read.',
};

export function describeProtocolError(code: ProtocolErrorCode): string {
  return ERROR_SENTENCES[code];
}
