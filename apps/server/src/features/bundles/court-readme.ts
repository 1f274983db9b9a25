import type { CheckedShare } from '../reports/verify-share';

/** The README.txt of the court bundle. */
export function createCourtReadme({ packs, collection }: CheckedShare, publicUrl: string): string {
  const keyIds = new Set(packs.map(({ pack }) => pack.seal.server_key_id));
  const exhibitLines = packs
    .flatMap(({ exhibits }) => exhibits)
    .map(({ number, path }) => `  Exhibit ${number.padEnd(10)}${path}`);

  return `PHOTO PROOF COURT BUNDLE

This is not legal advice, and nothing here makes a record admissible. A court
decides that, and its rules may differ from the US federal rules that the draft
declaration follows. A certification concerns authenticity only.

CONTENTS

  report.pdf        the report, with exhibit numbers; its pictures are reduced
  declaration.docx  an unsigned draft under FRE 902(13) and (14), for a
                    qualified person to complete, correct and sign
  media/            the original files${collection ? ', in one numbered folder for each pack' : ''}
  pack.json         beside media/: the times, positions, signatures and seal
  SHA256SUMS        the hash of each file; for an original, its sealed hash
  protocol.md       the method, in enough detail to write another verifier
  verify.mjs        the verifier
  keys.json         a copy of the public keys that the verifier trusts

STEP 1: CONFIRM THE KEYS INDEPENDENTLY

Someone who forged a bundle could also replace keys.json, verify.mjs and this
text. So first confirm, from a source other than this bundle and the person who
gave it to you, that this is the address of the Photo Proof service:

  ${publicUrl}

Then download your own copies, and use them in step 2:

  ${publicUrl}/keys  (save it as keys.json)
  ${publicUrl}/verify.mjs

Under "server_keys", the keys must list:

${[...keyIds].map((keyId) => `  ${keyId}`).join('\n')}

If the service is gone, look for that fingerprint in an archived copy of its
/keys page, or in an unrelated bundle from the same period.

STEP 2: VERIFY

Unpack the zip. In this folder, with Node.js 20.19 or later and no network, run:

  node verify.mjs . --keys keys.json

It prints the verdict and the result of each layer. To compare only the hashes,
with a tool that is not ours:

  Linux     sha256sum -c SHA256SUMS
  macOS     shasum -a 256 -c SHA256SUMS
  Windows   certutil -hashfile <file> SHA256

EXHIBITS

${exhibitLines.join('\n')}
`;
}
