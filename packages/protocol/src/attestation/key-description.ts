import { DER_TAGS } from '../der/der-tags';
import { type DerElement, DerError, readChildren, readDer } from '../der/read-der';
import { readBoolean, readEnumerated, readInteger, readOctetString } from '../der/read-der-values';
import { type Bytes, encodeHex } from '../encoding/bytes';

/** Each list is indexed by the value in the extension. */
export const SECURITY_LEVELS = ['Software', 'TEE', 'StrongBox'] as const;
export const BOOT_STATES = ['Verified', 'SelfSigned', 'Unverified', 'Failed'] as const;
export const KEY_ORIGINS = ['Generated', 'Derived', 'Imported', 'Reserved', 'SecurelyImported'] as const;

/** The bits of `userAuthType`. */
export const AUTHENTICATOR_TYPES = { password: 1, biometric: 2 } as const;

export const AUTHORIZATION_TAGS = {
  noAuthRequired: 503,
  userAuthType: 504,
  authTimeout: 505,
  origin: 702,
  rootOfTrust: 704,
  osVersion: 705,
  osPatchLevel: 706,
  applicationId: 709,
} as const;

export type SecurityLevel = (typeof SECURITY_LEVELS)[number];

/** The parts of Android's key attestation extension that the protocol uses. `null` means not attested. */
export interface KeyDescription {
  attestationSecurityLevel: SecurityLevel;
  keySecurityLevel: SecurityLevel;
  challenge: Bytes;
  origin: (typeof KEY_ORIGINS)[number] | null;
  rootOfTrust: { isDeviceLocked: boolean; bootState: (typeof BOOT_STATES)[number] } | null;
  applicationId: { packageNames: string[]; signingCertificateHashes: string[] } | null;
  noAuthRequired: boolean;
  userAuthType: number | null;
  authTimeout: number | null;
  osVersion: number | null;
  osPatchLevel: number | null;
}

/** Encoded values by tag number. */
type AuthorizationList = Map<number, Bytes>;

export function readKeyDescription(extensionValue: Bytes): KeyDescription {
  const fields = readChildren(readDer(extensionValue));
  const [, attestationLevel, , keyLevel, challenge, , softwareEnforced, hardwareEnforced] = fields;
  const hardware = readAuthorizationList(hardwareEnforced);
  const combined = new Map([...readAuthorizationList(softwareEnforced), ...hardware]);
  const tags = AUTHORIZATION_TAGS;
  return {
    attestationSecurityLevel: getEnumName(SECURITY_LEVELS, readEnumerated(attestationLevel)),
    keySecurityLevel: getEnumName(SECURITY_LEVELS, readEnumerated(keyLevel)),
    challenge: readOctetString(challenge),
    origin: readOptional(hardware.get(tags.origin), (origin) => getEnumName(KEY_ORIGINS, readNumber(origin))),
    rootOfTrust: readOptional(hardware.get(tags.rootOfTrust), readRootOfTrust),
    applicationId: readOptional(combined.get(tags.applicationId), readApplicationId),
    noAuthRequired: combined.has(tags.noAuthRequired),
    userAuthType: readOptional(hardware.get(tags.userAuthType), readNumber),
    authTimeout: readOptional(combined.get(tags.authTimeout), readNumber),
    osVersion: readOptional(combined.get(tags.osVersion), readNumber),
    osPatchLevel: readOptional(combined.get(tags.osPatchLevel), readNumber),
  };
}

// Tags may be unknown, unordered or repeated. Only a repetition with another value is ambiguous.
function readAuthorizationList(list: DerElement | undefined): AuthorizationList {
  const values: AuthorizationList = new Map();
  for (const { tagNumber, content } of readChildren(list)) {
    const earlierValue = values.get(tagNumber);
    if (earlierValue && isKnownTag(tagNumber) && encodeHex(earlierValue) !== encodeHex(content)) {
      throw new DerError(`authorization tag ${tagNumber} is repeated with different values`);
    }
    values.set(tagNumber, content);
  }
  return values;
}

function isKnownTag(tagNumber: number): boolean {
  return Object.values<number>(AUTHORIZATION_TAGS).includes(tagNumber);
}

function readOptional<Value>(encoded: Bytes | undefined, read: (element: DerElement) => Value): Value | null {
  return encoded ? read(readDer(encoded)) : null;
}

function readNumber(element: DerElement): number {
  return Number(readInteger(element));
}

function readRootOfTrust(element: DerElement): KeyDescription['rootOfTrust'] {
  const [, deviceLocked, bootState] = readChildren(element);
  return {
    isDeviceLocked: readBoolean(deviceLocked),
    bootState: getEnumName(BOOT_STATES, readEnumerated(bootState)),
  };
}

function readApplicationId(element: DerElement): KeyDescription['applicationId'] {
  const [packages, digests] = readChildren(readDer(readOctetString(element)));
  return {
    packageNames: readChildren(packages, DER_TAGS.set).map((packageInfo) =>
      new TextDecoder().decode(readOctetString(readChildren(packageInfo)[0])),
    ),
    signingCertificateHashes: readChildren(digests, DER_TAGS.set).map((digest) =>
      encodeHex(readOctetString(digest)),
    ),
  };
}

function getEnumName<Name extends string>(names: readonly Name[], value: number): Name {
  const name = names[value];
  if (!name) throw new DerError(`enumerated value ${value} is none of ${names.join(', ')}`);
  return name;
}
