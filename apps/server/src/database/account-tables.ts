import type { Generated } from 'kysely';

export type SessionKind = 'app' | 'web';
export type CodePurpose = 'sign_up' | 'sign_in' | 'password_reset';

export interface UsersTable {
  id: Generated<string>;
  email: string;
  /** Null for an account that has only ever signed in with Google. */
  password_hash: string | null;
  google_subject: string | null;
  created_at: Date;
}

interface SessionsTable {
  id: Generated<string>;
  user_id: string;
  kind: SessionKind;
  /** Of the cookie, or of the part that all refresh tokens of the session share. */
  secret_hash: string;
  /** Of the newest refresh token. Null for a web session. */
  refresh_token_hash: string | null;
  expires_at: Date;
}

interface EmailCodesTable {
  id: string;
  email: string;
  purpose: CodePurpose;
  /** Null unless a code has been mailed. */
  code_hash: string | null;
  attempt_count: number;
  expires_at: Date;
}

interface QueuedMailsTable {
  id: Generated<string>;
  user_id: string;
  recipient: string;
  subject: string;
  body: string;
  attempt_count: Generated<number>;
}

export interface AccountTables {
  sessions: SessionsTable;
  email_codes: EmailCodesTable;
  queued_mails: QueuedMailsTable;
  rate_limits: { key: string; count: number; expires_at: Date };
  revocation_list: {
    is_singleton: Generated<boolean>;
    etag: string | null;
    checked_at: Date;
    fresh_until: Date;
  };
  revoked_serials: { serial: string };
}
