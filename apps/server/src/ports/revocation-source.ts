export interface RevocationListResponse {
  /** Revoked and suspended certificate serials, in lower case. */
  serials: string[] | 'not_modified';
  etag: string | null;
  /** How long the cache headers allow the response to be used. */
  freshSeconds: number;
}

export interface RevocationSource {
  /** `etag` is that of the stored copy. Rejects on an outage or a malformed list. */
  fetchList(etag: string | null): Promise<RevocationListResponse>;
}
