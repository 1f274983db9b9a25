import { createSignatureVerifier, ED25519 } from '../crypto/signature-verifier';
import { encodeCanonicalJson } from '../encoding/canonical-json';
import { hashCanonicalJson } from '../encoding/hashes';
import { ProtocolError } from '../protocol-error';
import type { Pack } from '../schemas/pack';
import type { TrustDocument } from '../schemas/trust-document';
import { createCheck, createSignatureCheck } from './create-check';
import type { CheckResult } from './report';

type ServerKey = TrustDocument['server_keys'][number];

export async function checkServerLayer(pack: Pack, { server_keys }: TrustDocument): Promise<CheckResult[]> {
  const { manifest, evidence, seal } = pack;
  const serverKey = server_keys.find(({ id }) => id === seal.server_key_id);
  return [
    createCheck({
      id: 'seal.key',
      expected: 'a server key id in the trust document',
      actual: seal.server_key_id,
      isPassing: serverKey !== undefined,
      passDetail: 'The seal names one of the service’s published keys.',
      failDetail: 'The pack was not sealed with one of this service’s published keys.',
    }),
    ...(serverKey ? [checkRetirement(pack, serverKey), await checkSealSignature(pack, serverKey)] : []),
    createCheck({
      id: 'seal.pack_id',
      expected: seal.pack_id,
      actual: manifest.pack_id,
      passDetail: 'The seal is for this pack.',
      failDetail: 'The seal is for another pack.',
    }),
    createCheck({
      id: 'seal.manifest_sha256',
      expected: seal.manifest_sha256,
      actual: hashCanonicalJson(manifest),
      passDetail: 'The title, note and list of captures match the seal.',
      failDetail: 'The pack’s title, note, list of captures or other details were changed after sealing.',
    }),
    createCheck({
      id: 'seal.evidence_sha256',
      expected: seal.evidence_sha256,
      actual: hashCanonicalJson(evidence),
      passDetail: 'The records about the phone match the seal.',
      failDetail: 'The records about the phone were changed after sealing.',
    }),
  ];
}

function checkRetirement({ seal }: Pack, { retired_at }: ServerKey): CheckResult {
  return createCheck({
    id: 'seal.key_retirement',
    expected: `not retired before ${seal.sealed_at}`,
    actual: retired_at === null ? 'not retired' : `retired at ${retired_at}`,
    isPassing: retired_at === null || Date.parse(retired_at) >= Date.parse(seal.sealed_at),
    passDetail: 'That key was in service on the date of the seal.',
    failDetail: 'The seal is dated after its key was taken out of service.',
  });
}

async function checkSealSignature({ seal, server_sig }: Pack, serverKey: ServerKey): Promise<CheckResult> {
  const verifySignature = createSignatureVerifier(serverKey.public_key_spki, ED25519);
  const outcome = await verifySignature(encodeCanonicalJson(seal), server_sig);
  // A failed check would report every honest pack as tampered in a browser without Ed25519.
  if (outcome.status === 'unsupported') throw new ProtocolError('unsupported_algorithm', outcome.description);
  return createSignatureCheck(outcome, {
    id: 'seal.signature',
    passDetail: 'The service’s signature on the seal is genuine.',
    failDetail: 'The service’s signature does not match the seal.',
  });
}
