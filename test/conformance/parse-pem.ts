/** The base64 DER of each certificate, in order. */
export function parsePem(content) {
  const blocks = String(content).matchAll(/-----BEGIN CERTIFICATE-----(.*?)-----END/gs);
  return [...blocks].map(([, body]) => body.replace(/\s/g, ''));
}
