import type { DeviceFacts } from '../verification/report';
import type { KeyDescription } from './key-description';

export function getDeviceFacts({
  attestationSecurityLevel,
  osVersion,
  osPatchLevel,
}: KeyDescription): DeviceFacts {
  return {
    security_level: attestationSecurityLevel,
    android_version: osVersion ? formatOsVersion(osVersion) : null,
    // YYYYMM, to which some vendors append the day.
    patch_level: /^(\d{4})(0[1-9]|1[0-2])/.exec(String(osPatchLevel))?.slice(1).join('-') ?? null,
  };
}

/** 80100 is "8.1" and 140000 is "14". */
function formatOsVersion(osVersion: number): string {
  const major = Math.floor(osVersion / 10_000);
  const minor = Math.floor(osVersion / 100) % 100;
  return minor === 0 ? `${major}` : `${major}.${minor}`;
}
