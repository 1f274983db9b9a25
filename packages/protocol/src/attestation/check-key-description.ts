import { encodeBase64 } from '../encoding/bytes';
import type { TrustDocument } from '../schemas/trust-document';
import { createCheck } from '../verification/create-check';
import type { CheckResult } from '../verification/report';
import { AUTHENTICATOR_TYPES, type KeyDescription } from './key-description';

const NOT_ATTESTED = 'not attested';

export function checkKeyDescription(
  description: KeyDescription,
  challenge: string,
  androidApp: TrustDocument['android_app'],
): CheckResult[] {
  return [
    ...checkKey(description, challenge),
    ...checkBoot(description),
    ...checkApp(description, androidApp),
  ];
}

export function checkBiometricEnforcement({
  noAuthRequired,
  userAuthType,
  authTimeout,
}: KeyDescription): CheckResult[] {
  return [
    createCheck({
      id: 'key.authenticator',
      expected: `userAuthType ${AUTHENTICATOR_TYPES.biometric}`,
      actual: noAuthRequired ? 'noAuthRequired' : `userAuthType ${userAuthType ?? NOT_ATTESTED}`,
      passDetail: 'Only a fingerprint or face unlocks this key.',
      failDetail: 'This key can be used without a fingerprint or face.',
    }),
    createCheck({
      id: 'key.auth_timeout',
      expected: '0 s',
      actual: `${authTimeout ?? 0} s`,
      passDetail: 'The key does not stay unlocked after a confirmation.',
      failDetail: 'This key stays unlocked for some time after a confirmation.',
    }),
  ];
}

function checkKey(description: KeyDescription, challenge: string): CheckResult[] {
  const { attestationSecurityLevel, keySecurityLevel } = description;
  const areLevelsEqual = attestationSecurityLevel === keySecurityLevel;
  return [
    createCheck({
      id: 'key.security_level',
      expected: 'TEE or StrongBox',
      actual: areLevelsEqual
        ? keySecurityLevel
        : `${keySecurityLevel}, attested by ${attestationSecurityLevel}`,
      isPassing: areLevelsEqual && keySecurityLevel !== 'Software',
      passDetail: 'The key is kept in the phone’s secure hardware.',
      failDetail: 'Secure hardware does not vouch for this key.',
    }),
    createCheck({
      id: 'key.origin',
      expected: 'Generated',
      actual: description.origin ?? NOT_ATTESTED,
      passDetail: 'The key was created inside the phone.',
      failDetail: 'The key may have been created outside the phone’s secure hardware.',
    }),
    createCheck({
      id: 'key.challenge',
      expected: challenge,
      actual: encodeBase64(description.challenge),
      passDetail: 'The key was created for this installation of the app.',
      failDetail: 'The key was not created for this installation of the app.',
    }),
  ];
}

function checkBoot({ rootOfTrust }: KeyDescription): CheckResult[] {
  const lockState = rootOfTrust?.isDeviceLocked ? 'locked' : 'unlocked';
  return [
    createCheck({
      id: 'key.bootloader',
      expected: 'locked',
      actual: rootOfTrust ? lockState : NOT_ATTESTED,
      passDetail: 'This phone’s bootloader is locked.',
      failDetail: rootOfTrust
        ? 'This phone’s bootloader is unlocked.'
        : 'This phone does not say whether its bootloader is locked.',
    }),
    createCheck({
      id: 'key.boot_state',
      expected: 'Verified',
      actual: rootOfTrust?.bootState ?? NOT_ATTESTED,
      passDetail: 'This phone runs its maker’s own version of Android.',
      failDetail: 'This phone may run a modified version of Android.',
    }),
  ];
}

function checkApp(
  { applicationId }: KeyDescription,
  androidApp: TrustDocument['android_app'],
): CheckResult[] {
  const { packageNames = [], signingCertificateHashes = [] } = applicationId ?? {};
  return [
    createCheck({
      id: 'key.package_name',
      expected: androidApp.package_name,
      actual: packageNames.join(', ') || NOT_ATTESTED,
      isPassing: packageNames.includes(androidApp.package_name),
      passDetail: 'The key belongs to the Photo Proof app.',
      failDetail: 'The phone does not name the Photo Proof app as the key’s owner.',
    }),
    createCheck({
      id: 'key.signing_certificate',
      expected: androidApp.signing_certificate_sha256.join(' or '),
      actual: signingCertificateHashes.join(', ') || NOT_ATTESTED,
      isPassing: signingCertificateHashes.some((hash) =>
        androidApp.signing_certificate_sha256.includes(hash),
      ),
      passDetail: 'The app is an official release.',
      failDetail: 'The app is not an official release.',
    }),
  ];
}
