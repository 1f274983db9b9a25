import type { Mime, Profile, Verdict, Warning } from '@photo-proof/protocol';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export type PackState = 'pending' | 'sealed' | 'expired' | 'deleted';
export type TrustEntryKind =
  'server_key' | 'attestation_root' | 'timestamp_root' | 'signing_certificate' | 'package_name';

export interface PacksTable {
  id: string;
  user_id: string;
  state: PackState;
  profile: Profile;
  manifest_sha256: string;
  /** The `Submission`, while the pack is pending. */
  submission_json: string | null;
  /** The `Pack` without its timestamp tokens, while the pack is sealed. */
  pack_json: string | null;
  title: string | null;
  note: string | null;
  captions: string[];
  /** The normalized title, note and captions. */
  search_text: string;
  photo_count: number;
  video_count: number;
  first_photo_index: number | null;
  collection_id: string | null;
  /** The normalized collection name, copied here so that one index serves a search. */
  collection_search_text: Generated<string>;
  /** The slug of the link that the seal created, so that a repeated seal gives the same response. */
  first_slug: string | null;
  verdict: Verdict | null;
  warnings: JSONColumnType<Warning[] | null, string | null | undefined, string | null>;
  /** The manifest's value. It orders a collection, whose packs may be sealed in any order. */
  captured_start: string;
  submitted_at: Date;
  sealed_at: Date | null;
  expires_at: Date | null;
  archival_until: Date | null;
  available_until: GeneratedAlways<Date | null>;
}

export interface CapturesTable {
  pack_id: string;
  index: number;
  mime: Mime;
  bytes: number;
  sha256: string;
  /** Set in the transaction that publishes the file. No upload writes a capture for which it is set. */
  uploaded_at: Date | null;
}

export interface LinksTable {
  slug: string;
  user_id: string;
  pack_id: string | null;
  collection_id: string | null;
  capture_indexes: number[] | null;
  label: string | null;
  created_at: Date;
}

export interface PackTables {
  packs: PacksTable;
  captures: CapturesTable;
  links: LinksTable;
  collections: { id: string; user_id: string; name: string; created_at: Date };
  trust_entries: {
    kind: TrustEntryKind;
    fingerprint: string;
    der_base64: string | null;
    listed_at: Date;
    retired_at: Date | null;
  };
  attestation_challenges: { challenge: string; user_id: string; expires_at: Date };
  device_keys: {
    id: Generated<string>;
    user_id: string;
    public_key_spki: string;
    attestation_chain: string[];
    attestation_challenge: string;
    registered_at: Date;
  };
  integrity_decodes: {
    pack_id: string;
    token_sha256: string;
    /** SQL null while the token is being decoded; JSON null if the attestation was unavailable. */
    verdict_json: string | null;
    started_at: Date;
  };
  timestamp_tokens: { pack_id: string; authority_url: string; token: string };
  file_deletions: { pack_id: string; requested_at: Date };
}
