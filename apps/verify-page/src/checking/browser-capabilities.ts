import { PageError } from './page-error';

interface NetworkInformation {
  saveData?: boolean;
  type?: string;
}

/** Without this check, a browser that lacks an algorithm would report a valid signature as forged. */
export async function assertCryptoSupport(): Promise<void> {
  if (!isSecureContext) throw new PageError('insecure_context', 'WebCrypto requires a secure context');
  try {
    await crypto.subtle.generateKey('Ed25519', false, ['sign', 'verify']);
  } catch (error) {
    throw new PageError('unsupported_browser', `WebCrypto lacks Ed25519: ${String(error)}`);
  }
}

export function isConnectionMetered(): boolean {
  const { connection } = navigator as { connection?: NetworkInformation };
  return connection?.saveData === true || connection?.type === 'cellular';
}
