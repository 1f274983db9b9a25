/** Base64 DER values. `attestationChain` is leaf first, and empty if the phone cannot attest. */
export interface AttestedKey {
  publicKeySpki: string;
  attestationChain: string[];
}

export interface BiometricPromptText {
  title: string;
  subtitle: string;
  cancelLabel: string;
}

export type BiometricResult =
  | { status: 'signed'; signature: string }
  /** The user dismissed the prompt. */
  | { status: 'declined' }
  /** A new enrolment invalidated the key. No prompt was shown: generate the key again and retry. */
  | { status: 'key_invalidated' }
  /** Lockout, a sensor error, or the system closed the prompt. */
  | { status: 'unavailable' };

/** P-256 keys in secure hardware. Signatures are base64 DER. Generating replaces the key under `alias`. */
export interface KeyStore {
  /** Rejects on a transient failure, such as having no remotely provisioned key while offline. */
  generateDeviceKey(alias: string, challenge: Uint8Array): Promise<AttestedKey>;
  /** Null if the phone cannot make an attested biometric key, for example with only a PIN. */
  generateBiometricKey(alias: string, challenge: Uint8Array): Promise<AttestedKey | null>;
  getKey(alias: string): Promise<AttestedKey | null>;
  deleteKey(alias: string): Promise<void>;
  /**
   * Concurrent calls run one at a time, in order; each may take a second in StrongBox.
   * If the key is permanently unusable, deletes it and rejects.
   */
  sign(alias: string, message: Uint8Array): Promise<string>;
  signWithBiometric(
    alias: string,
    message: Uint8Array,
    prompt: BiometricPromptText,
  ): Promise<BiometricResult>;
}
