import {
  AUTHENTICATOR_TYPES,
  AUTHORIZATION_TAGS,
  BOOT_STATES,
  KEY_ORIGINS,
  SECURITY_LEVELS,
  type SecurityLevel,
} from '../src/attestation/key-description';
import { DER_TAGS } from '../src/der/der-tags';
import {
  encodeBoolean,
  encodeDer,
  encodeInteger,
  encodeOctetString,
  encodeSequence,
} from '../src/der/encode-der';
import { type Bytes, decodeBase64, decodeHex } from '../src/encoding/bytes';
import { DEVELOPMENT_ANDROID_APP, DEVELOPMENT_SIGNING_CERTIFICATE_SHA256 } from './development-authority';
import { encodeExplicit, encodeSet, encodeText } from './encode-der-values';

const KEYMINT_VERSION = 300;
const OS_VERSION = 150_000;
const OS_PATCH_LEVEL = 202_612;

/** The defaults describe an honest key on a locked phone. */
export interface SimulatedKeyOverrides {
  requiresBiometric?: boolean;
  allowsPin?: boolean;
  securityLevel?: SecurityLevel;
  isBootloaderLocked?: boolean;
  isBootVerified?: boolean;
  isImported?: boolean;
  packageName?: string;
  signingCertificateSha256?: string;
  /** DER entries to append to the hardware-enforced list. */
  extraAuthorizations?: Bytes[];
}

export interface SimulatedKeyOptions extends SimulatedKeyOverrides {
  /** Base64. */
  challenge: string;
}

/** Encodes the value of Android's key attestation extension. */
export function encodeKeyDescription(options: SimulatedKeyOptions): Bytes {
  const { challenge, securityLevel = 'TEE', isImported, extraAuthorizations = [] } = options;
  const version = encodeInteger(KEYMINT_VERSION);
  const level = encodeInteger(SECURITY_LEVELS.indexOf(securityLevel), DER_TAGS.enumerated);
  const uniqueId = encodeOctetString(new Uint8Array());
  const softwareEnforced = encodeSequence(
    encodeExplicit(AUTHORIZATION_TAGS.applicationId, encodeApplicationId(options)),
  );
  const hardwareEnforced = encodeSequence(
    encodeAuthentication(options),
    encodeExplicit(
      AUTHORIZATION_TAGS.origin,
      encodeInteger(KEY_ORIGINS.indexOf(isImported ? 'Imported' : 'Generated')),
    ),
    encodeExplicit(AUTHORIZATION_TAGS.rootOfTrust, encodeRootOfTrust(options)),
    encodeExplicit(AUTHORIZATION_TAGS.osVersion, encodeInteger(OS_VERSION)),
    encodeExplicit(AUTHORIZATION_TAGS.osPatchLevel, encodeInteger(OS_PATCH_LEVEL)),
    ...extraAuthorizations,
  );
  const encodedChallenge = encodeOctetString(decodeBase64(challenge));
  return encodeSequence(
    version,
    level,
    version,
    level,
    encodedChallenge,
    uniqueId,
    softwareEnforced,
    hardwareEnforced,
  );
}

function encodeAuthentication({ requiresBiometric, allowsPin }: SimulatedKeyOverrides): Bytes {
  if (!requiresBiometric) return encodeExplicit(AUTHORIZATION_TAGS.noAuthRequired, encodeDer(DER_TAGS.null));
  const authenticators = AUTHENTICATOR_TYPES.biometric | (allowsPin ? AUTHENTICATOR_TYPES.password : 0);
  return encodeExplicit(AUTHORIZATION_TAGS.userAuthType, encodeInteger(authenticators));
}

function encodeRootOfTrust({
  isBootloaderLocked = true,
  isBootVerified = true,
}: SimulatedKeyOverrides): Bytes {
  const emptyDigest = encodeOctetString(new Uint8Array(32));
  const bootState = encodeInteger(
    BOOT_STATES.indexOf(isBootVerified ? 'Verified' : 'Unverified'),
    DER_TAGS.enumerated,
  );
  return encodeSequence(emptyDigest, encodeBoolean(isBootloaderLocked), bootState, emptyDigest);
}

function encodeApplicationId({
  packageName = DEVELOPMENT_ANDROID_APP.package_name,
  signingCertificateSha256 = DEVELOPMENT_SIGNING_CERTIFICATE_SHA256,
}: SimulatedKeyOverrides): Bytes {
  const packages = encodeSet(encodeSequence(encodeText(DER_TAGS.octetString, packageName), encodeInteger(1)));
  const digests = encodeSet(encodeOctetString(decodeHex(signingCertificateSha256)));
  return encodeOctetString(encodeSequence(packages, digests));
}
