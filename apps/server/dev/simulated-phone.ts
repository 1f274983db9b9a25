import type { SealResponse, UploadsResponse } from '@photo-proof/api';
import { hashCanonicalJson, type Bytes } from '@photo-proof/protocol';
import {
  createSimulatedIntegrityToken,
  createSimulatedSubmission,
  generateSimulatedKey,
  type SimulatedKey,
  type SimulatedSubmissionOptions,
} from '@photo-proof/protocol/dev';
import { fetchSuccess, type ApiClient } from './api-client';

export interface SimulatedPhone {
  deviceKey: SimulatedKey;
  deviceKeyId: string;
}

export async function registerSimulatedPhone(callApi: ApiClient): Promise<SimulatedPhone> {
  const { attestation_challenge } = await callApi<{ attestation_challenge: string }>(
    'POST',
    '/device-keys/challenges',
  );
  const deviceKey = generateSimulatedKey({ challenge: attestation_challenge });
  const { id } = await callApi<{ id: string }>('POST', '/device-keys', {
    platform: 'android',
    public_key_spki: deviceKey.publicKeySpki,
    attestation_chain: deviceKey.attestationChain,
    attestation_challenge,
  });
  return { deviceKey, deviceKeyId: id };
}

/** Signs, submits, uploads and seals through the HTTP API, as the app does. */
export async function sealSimulatedPack(
  callApi: ApiClient,
  options: SimulatedSubmissionOptions,
): Promise<SealResponse> {
  const submission = createSimulatedSubmission(options);
  const packPath = `/packs/${submission.manifest.pack_id}`;
  const { uploads } = await callApi<UploadsResponse>('PUT', packPath, submission);
  await Promise.all(
    uploads.map(({ url }, position) =>
      fetchSuccess(url, {
        method: 'PUT',
        headers: { 'content-type': submission.captures[position]!.mime },
        body: options.captures[position]!.content as Bytes,
      }),
    ),
  );
  const integrityToken = createSimulatedIntegrityToken({
    requestHash: hashCanonicalJson(submission.manifest),
  });
  return callApi<SealResponse>('POST', `${packPath}/seal`, { integrity_token: integrityToken });
}
