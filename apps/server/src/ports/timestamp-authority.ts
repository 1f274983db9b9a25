export interface TimestampAuthority {
  /** Identifies the authority in the database. Holds no credentials. */
  url: string;
  /** Exchanges a DER TimeStampReq for a DER TimeStampResp (RFC 3161). Rejects on an outage. */
  requestTimestamp(request: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}
