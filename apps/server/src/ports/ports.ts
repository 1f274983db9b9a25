import type { Attestor } from './attestor';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { GoogleIdentity } from './google-identity';
import type { Mailer } from './mailer';
import type { RevocationSource } from './revocation-source';
import type { Storage } from './storage';
import type { TimestampAuthority } from './timestamp-authority';

export interface Ports {
  attestor: Attestor;
  billing: Billing;
  clock: Clock;
  googleIdentity: GoogleIdentity;
  mailer: Mailer;
  revocationSource: RevocationSource;
  storage: Storage;
  timestampAuthorities: TimestampAuthority[];
}
