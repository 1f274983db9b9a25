import type { SealResponse } from '@photo-proof/api';
import type { Pack } from '@photo-proof/protocol';
import type { Settings } from '../../settings/settings';
import { getVerifyUrl } from '../links/slugs';

export function toSealResponse(settings: Settings, pack: Pack, slug: string, expiresAt: Date): SealResponse {
  return {
    server_sig: pack.server_sig,
    sealed_at: pack.seal.sealed_at,
    layer_results: pack.evidence.layer_results,
    verify_url: getVerifyUrl(settings, slug),
    expires_at: expiresAt.toISOString(),
  };
}
